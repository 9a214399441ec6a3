import { expect, it } from 'vitest';
import { createCatalog } from '../../src/catalog/catalog';
import { findPaintColors } from '../../src/catalog/findPaintColors';
import { parseCatalogFile } from '../../src/catalog/parseCatalogFile';

const PAINTS_CSV = `brand,line,name,code,colorHex
Vallejo,Model Color,Moss,70.950,#111111
Vallejo,Game Color,Moss,72.001,#222222
The Army Painter,Warpaints Air,Rust,AW3001,#333333
Acme,Enamel,Chalk,1,#444444
Acme,Acrylic,Soot,1,#555555
Acme,Enamel,Soot,,`;
const catalog = createCatalog(parseCatalogFile('paints.csv', PAINTS_CSV).entries);

it.each([
  [{ brand: 'vallejo', name: 'Mousse', productCode: '70950' }, '#111111'],
  [{ brand: 'Vallejo', name: 'moss', line: 'Game Color' }, '#222222'],
  [{ brand: 'Army Painter', name: 'Rust' }, '#333333'],
  [{ brand: 'Army Painter', name: 'Rust', line: 'Air' }, '#333333'],
  [{ brand: 'Acme', name: 'Chalk', productCode: '1' }, '#444444'],
  [{ brand: 'Acme', name: 'Soot', productCode: 'AC-01' }, '#555555'],
  [{ brand: 'Acme', name: 'Soot', productCode: 'AC-21' }, null],
  [{ brand: 'Acme', name: 'Other', productCode: '1' }, null],
  [{ brand: 'Acme', name: 'Soot' }, null],
  [{ brand: 'Army Painter', name: 'Rust', line: 'Speedpaint' }, null],
  [{ brand: 'Vallejo', name: 'Moss' }, null],
  [{ name: 'Rust' }, null],
])('findPaintColors resolves %j to %s', async (fields, expectedColorHex) => {
  const paints = [{ brand: null, line: null, productCode: null, ...fields }];
  const response = await findPaintColors({ loadCatalog: async () => catalog }, { paints });
  expect(response).toEqual({ colorHexes: [expectedColorHex] });
});
