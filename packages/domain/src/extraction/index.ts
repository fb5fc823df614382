export * from './extract-fields';
export * from './parse-date-text';
export * from './recognized-page';
export * from './redaction/find-sensitive-regions';
export { getLineRedaction } from './redaction/redaction-boxes';
export * from './suggest-position';
export * from './text/fold-text';
