export * from './rows/SwitchRow';
