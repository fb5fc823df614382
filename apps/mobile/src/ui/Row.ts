export * from './rows/Row';
