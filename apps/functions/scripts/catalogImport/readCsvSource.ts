import path from 'node:path';
import { CATALOG_FILE_NAMES } from '../../src/catalog/catalogRowSchemas';
import { parseCatalogFile } from '../../src/catalog/parseCatalogFile';
import { readUtf8File, type CatalogSource } from './catalogSource';

export async function readCsvSource(filePaths: readonly string[]): Promise<CatalogSource> {
  const source: CatalogSource = { files: [], errors: [], warnings: [] };
  for (const filePath of filePaths) {
    const baseName = path.basename(filePath).toLowerCase();
    const fileName = CATALOG_FILE_NAMES.find((name) => name === baseName);
    if (!fileName) {
      if (baseName.endsWith('.csv')) source.warnings.push(`${filePath}: Ignored unknown file`);
      continue;
    }
    if (source.files.some((file) => file.fileName === fileName)) {
      source.errors.push(`${filePath}: Another file's name differs only in case`);
    }
    const csvText = await readUtf8File(filePath);
    const { entries, rejectedRows, ignoredColumns } = parseCatalogFile(fileName, csvText);
    source.files.push({ fileName, csvText, rowCount: entries.length });
    for (const { lineNumber, reason } of rejectedRows) {
      source.errors.push(`${filePath}:${lineNumber}: ${reason}`);
    }
    if (ignoredColumns.length > 0) {
      source.warnings.push(`${filePath}: Ignored columns: ${ignoredColumns.join(', ')}`);
    }
  }
  return source;
}
