import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const LABEL_PRINTER_DPI = 203;

const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer } });
const pdfium = await PDFiumLibrary.init();

/** Extracts the text of the first page, and decodes the barcodes in its rasterized image. */
export async function parseLabel(pdfBytes) {
  const document = await pdfium.loadDocument(pdfBytes);
  try {
    const page = document.getPage(0);
    const size = page.getSize();
    const text = page.getText().replace(/\s+/g, ' ');
    const { data, width, height } = await page.render({
      scale: LABEL_PRINTER_DPI / 72,
      render: 'bitmap',
    });
    const barcodes = await readBarcodes(
      { data: new Uint8ClampedArray(data), width, height, colorSpace: 'srgb' },
      { formats: ['Code128'] },
    );
    return { pageCount: document.getPageCount(), size, text, barcodes };
  } finally {
    document.destroy();
  }
}
