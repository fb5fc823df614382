export * from './rows/DetailRow';
