export * from './screen/Screen';
