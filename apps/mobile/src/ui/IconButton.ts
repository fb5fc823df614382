export * from './controls/IconButton';
