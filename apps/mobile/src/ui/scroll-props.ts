export * from './screen/scroll-props';
