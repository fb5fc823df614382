export * from './sheet/SheetList';
