export * from './rows/CheckboxRow';
