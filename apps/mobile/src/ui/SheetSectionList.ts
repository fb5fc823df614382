export * from './sheet/SheetSectionList';
