export * from './sheet/SheetContent';
