import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import type { CatalogFileName } from '../../src/catalog/catalogRowSchemas';

export interface CatalogFile {
  fileName: CatalogFileName;
  csvText: string;
  rowCount: number;
}

export interface CatalogSource {
  files: CatalogFile[];
  /** Each names a file and a line or record. Any error prevents the installation. */
  errors: string[];
  warnings: string[];
}

export async function readUtf8File(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  if (!isUtf8(bytes)) throw new Error(`${filePath}: Invalid UTF-8; save the file as UTF-8`);
  return new TextDecoder().decode(bytes);
}
