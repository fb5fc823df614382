export * from './controls/ButtonRow';
