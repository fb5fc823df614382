export * from './rows/ListRow';
