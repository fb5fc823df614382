export * from './sheet/Sheet';
