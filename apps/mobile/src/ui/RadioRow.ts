export * from './rows/RadioRow';
