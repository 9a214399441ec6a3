import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Bitmap } from './bitmap';
import { memoizeLoader } from './memoizeLoader';

const loadReader = memoizeLoader(async () => {
  const reader = await import('zxing-wasm/reader');
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  // Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
  const wasmBinary = new Uint8Array(await readFile(wasmPath)).buffer;
  await reader.prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  return reader;
});

/** Returns the distinct EAN, UPC and ISBN numbers in `bitmap` whose check digit is valid. */
export async function readBarcodes(bitmap: Bitmap): Promise<string[]> {
  const reader = await loadReader();
  const imageData = { ...bitmap, colorSpace: 'srgb' } as const;
  const results = await reader.readBarcodes(imageData, {
    formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
    tryHarder: true,
    tryInvert: false,
  });
  return [...new Set(results.map((result) => result.text))];
}
