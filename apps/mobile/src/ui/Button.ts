export * from './controls/Button';
