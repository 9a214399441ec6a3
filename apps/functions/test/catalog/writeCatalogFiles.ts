import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

export async function writeCatalogFiles(files: Record<string, string | Buffer>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(files)) {
    await mkdir(path.join(directory, path.dirname(relativePath)), { recursive: true });
    await writeFile(path.join(directory, relativePath), content);
  }
  return directory;
}
