import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import {
  checkBytecodeSize,
  checkEntryPoint,
  checkSourceMap,
  type SourceMap,
} from '../bundle/releaseChecks';

// The repository is nested under dev/ to verify that only relative paths are matched.
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'release-checks-'));
const rootDirectory = path.join(temporaryDirectory, 'dev/repository');
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeSourceMap(sourceMap: SourceMap): string {
  const mapPath = path.join(rootDirectory, 'apps/functions/dist/index.js.map');
  mkdirSync(path.dirname(mapPath), { recursive: true });
  writeFileSync(mapPath, JSON.stringify(sourceMap));
  return mapPath;
}

describe('checkSourceMap', () => {
  it.each<[string, SourceMap, string]>([
    ['a map-relative path', { sources: ['../../../dev/accounts.ts'] }, 'dev/accounts.ts'],
    ['a root-relative path', { sources: ['/test/support/a.ts'] }, 'test/support/a.ts'],
    ['an absolute path', { sources: [path.join(rootDirectory, 'dev/a.ts')] }, 'dev/a.ts'],
    ['a workspace test', { sources: ['../test/a.ts'] }, 'apps/functions/test/a.ts'],
    ['a path under sourceRoot', { sourceRoot: '../../../dev', sources: ['a.ts'] }, 'dev/a.ts'],
    ['a path in an index map', { sections: [{ map: { sources: ['/dev/a.ts'] } }] }, 'dev/a.ts'],
  ])('reports %s', async (_description, sourceMap, expectedPath) => {
    expect(await checkSourceMap(writeSourceMap(sourceMap), rootDirectory)).toEqual([
      expect.stringContaining(`module: ${expectedPath}`),
    ]);
  });

  it('accepts production modules and dependency directories named dev or test', async () => {
    const mapPath = writeSourceMap({
      sources: ['../src/index.ts', '/node_modules/a/dev/b.js', '/devices/a.ts', '__prelude__'],
    });
    expect(await checkSourceMap(mapPath, rootDirectory)).toEqual([]);
  });
});

describe('checkEntryPoint', () => {
  const entryPath = 'apps/functions/src/index.ts';

  it('accepts a map that lists the entry point', async () => {
    const mapPath = writeSourceMap({ sources: ['../src/index.ts'] });
    expect(await checkEntryPoint([mapPath], rootDirectory, entryPath)).toEqual([]);
  });

  it('reports an unknown path format and a build without maps', async () => {
    const mapPath = writeSourceMap({ sources: ['bundler://src/index.ts'] });
    expect(await checkEntryPoint([mapPath], rootDirectory, entryPath)).toHaveLength(1);
    expect(await checkEntryPoint([], rootDirectory, entryPath)).toHaveLength(1);
  });
});

it('checkBytecodeSize accepts 9 MB and reports one byte more', () => {
  expect(checkBytecodeSize('ios', 9_000_000)).toEqual([]);
  expect(checkBytecodeSize('ios', 9_000_001)).toEqual([expect.stringContaining('9000001')]);
});
