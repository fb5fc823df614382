export * from './controls/Chip';
