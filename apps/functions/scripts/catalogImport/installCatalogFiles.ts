import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { CATALOG_FILE_NAMES } from '../../src/catalog/catalogRowSchemas';
import type { CatalogFile } from './catalogSource';

const REPLACEABLE_FILE_NAMES: string[] = [...CATALOG_FILE_NAMES, '.DS_Store'];

/** Replaces `outputDirectory` with a directory of `files`, or throws and leaves it unchanged. */
export function installCatalogFiles(files: readonly CatalogFile[], outputDirectory: string): void {
  const hasPreviousCatalog = existsSync(outputDirectory);
  const unrelatedName =
    hasPreviousCatalog &&
    readdirSync(outputDirectory).find((name) => !REPLACEABLE_FILE_NAMES.includes(name));
  if (unrelatedName) {
    throw new Error(
      `Cannot replace outputDirectory=${outputDirectory}: ${unrelatedName} is not a catalog file`,
    );
  }

  mkdirSync(path.dirname(outputDirectory), { recursive: true });
  // A sibling directory is on the same file system, which a rename requires.
  const temporaryDirectory = mkdtempSync(`${path.resolve(outputDirectory)}-`);
  const stagingDirectory = path.join(temporaryDirectory, 'staging');
  const backupDirectory = `${temporaryDirectory}-backup`;
  try {
    mkdirSync(stagingDirectory);
    for (const { fileName, csvText } of files) {
      writeFileSync(path.join(stagingDirectory, fileName), csvText);
    }
    if (hasPreviousCatalog) renameSync(outputDirectory, backupDirectory);
    renameSync(stagingDirectory, outputDirectory);
  } catch (error) {
    if (existsSync(backupDirectory)) renameSync(backupDirectory, outputDirectory);
    throw error;
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
  rmSync(backupDirectory, { recursive: true, force: true });
}
