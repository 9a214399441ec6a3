export * from './exportItemsToCsv';
export * from './ImportError';
export { IMPORT_FIELD_LABELS, IMPORT_FIELDS, type ImportField } from './importFields';
export type * from './importTypes';
export * from './planImport';
export * from './readImportTable';
export * from './suggestImportOptions';
