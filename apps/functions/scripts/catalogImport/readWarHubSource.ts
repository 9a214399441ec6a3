import path from 'node:path';
import { getOrCreate } from '@shelfwyrm/logic';
import Papa from 'papaparse';
import { z } from 'zod';
import type { CatalogFileName } from '../../src/catalog/catalogRowSchemas';
import { formatIssues, parseCatalogRow } from '../../src/catalog/parseCatalogFile';
import { readUtf8File, type CatalogSource } from './catalogSource';
import { WARHUB_RECORD_SCHEMAS } from './warHubSchemas';

const SUPPORTED_SCHEMA_VERSION = '1.1';
const documentSchema = z.looseObject({ schemaVersion: z.string() });

async function readDocument(
  filePath: string,
  recordsKey: string,
): Promise<{ schemaVersion: string; records: unknown[] }> {
  const jsonText = await readUtf8File(filePath);
  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch (error) {
    throw new Error(`${filePath}: ${String(error)}`, { cause: error });
  }
  const document = documentSchema.safeParse(json).data;
  const records = document?.[recordsKey];
  if (!document || !Array.isArray(records)) {
    throw new Error(`${filePath}: Expected a WarHub document with schemaVersion and ${recordsKey}`);
  }
  return { schemaVersion: document.schemaVersion, records };
}

/** Converts `paints.json` and `products.json` of a WarHub/warhub-catalog release to CSV. */
export async function readWarHubSource(filePaths: readonly string[]): Promise<CatalogSource> {
  const rowsByFileName = new Map<CatalogFileName, object[]>();
  const errors: string[] = [];
  const warnings: string[] = [];

  for (const [recordsKey, recordSchema] of Object.entries(WARHUB_RECORD_SCHEMAS)) {
    const filePath = filePaths.find(
      (candidate) => path.basename(candidate) === `${recordsKey}.json`,
    );
    if (!filePath) continue;
    const { schemaVersion, records } = await readDocument(filePath, recordsKey);
    if (schemaVersion !== SUPPORTED_SCHEMA_VERSION) {
      warnings.push(
        `${filePath}: Expected schemaVersion ${SUPPORTED_SCHEMA_VERSION}, received ${schemaVersion}; fields may be missing`,
      );
    }
    let skippedCount = 0;
    for (const [recordIndex, record] of records.entries()) {
      const location = `${filePath}: ${recordsKey}[${recordIndex}]`;
      const { data, error } = recordSchema.safeParse(record, { reportInput: true });
      const outcome = error
        ? formatIssues(error)
        : data && parseCatalogRow(data.fileName, data.row);
      if (typeof outcome === 'string') errors.push(`${location}: ${outcome}`);
      else if (data) getOrCreate(rowsByFileName, data.fileName, (): object[] => []).push(data.row);
      else skippedCount += 1;
    }
    if (skippedCount > 0) {
      warnings.push(
        `${filePath}: Skipped ${skippedCount} of ${records.length} records as out of scope`,
      );
    }
  }

  const files = Array.from(rowsByFileName, ([fileName, rows]) => ({
    fileName,
    csvText: Papa.unparse(rows, { newline: '\n' }),
    rowCount: rows.length,
  }));
  return { files, errors, warnings };
}
