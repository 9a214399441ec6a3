import { mkdtemp, realpath, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createCatalogLoader, type Catalog } from '../../src/catalog/catalogLoader';

const STARTER_DIRECTORY = path.join(import.meta.dirname, '../../catalog/starter');

/** Loads the starter catalog and the CSV files of `importedDirectory`, without installing them. */
export async function loadEvaluationCatalog(importedDirectory?: string): Promise<Catalog> {
  const directory = await mkdtemp(path.join(tmpdir(), 'scan-evaluation-'));
  try {
    await symlink(STARTER_DIRECTORY, path.join(directory, 'starter'), 'junction');
    if (importedDirectory) {
      await symlink(
        await realpath(importedDirectory),
        path.join(directory, 'imported'),
        'junction',
      );
    }
    return await createCatalogLoader(directory)();
  } finally {
    await rm(directory, { recursive: true });
  }
}
