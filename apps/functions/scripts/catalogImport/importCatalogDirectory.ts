import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { CATALOG_FILE_NAMES } from '../../src/catalog/catalogRowSchemas';
import type { CatalogSource } from './catalogSource';
import { installCatalogFiles } from './installCatalogFiles';
import { readCsvSource } from './readCsvSource';
import { readWarHubSource } from './readWarHubSource';

const MAX_REPORTED_ERROR_COUNT = 50;

async function readSource(sourceDirectory: string): Promise<CatalogSource> {
  const filePaths = (await readdir(sourceDirectory)).map((name) =>
    path.join(sourceDirectory, name),
  );
  const [source, otherSource] = [
    await readCsvSource(filePaths),
    await readWarHubSource(filePaths),
  ].filter(({ files, errors }) => errors.length > 0 || files.some(({ rowCount }) => rowCount > 0));
  if (!source) {
    throw new Error(
      `No catalog rows in ${sourceDirectory}: expected ${CATALOG_FILE_NAMES.join(', ')}, or paints.json and products.json of a WarHub release`,
    );
  }
  if (otherSource) {
    throw new Error(`${sourceDirectory} has both catalog CSV files and a WarHub release; keep one`);
  }
  return source;
}

/** Validates the catalog in `sourceDirectory` and, if every row is valid, installs it. */
export async function importCatalogDirectory(
  sourceDirectory: string,
  outputDirectory: string,
): Promise<Omit<CatalogSource, 'errors'>> {
  const { files, errors, warnings } = await readSource(sourceDirectory);
  if (errors.length > 0) {
    throw new Error(
      [...errors.slice(0, MAX_REPORTED_ERROR_COUNT), `Invalid rows: ${errors.length}`].join('\n'),
    );
  }
  installCatalogFiles(files, outputDirectory);
  return { files, warnings };
}
