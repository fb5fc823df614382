export * from './rows/RowText';
