export * from './parse-date-text';
export * from './recognized-page';
