export * from './recognized-page';
