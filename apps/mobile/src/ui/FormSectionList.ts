export * from './sheet/FormSectionList';
