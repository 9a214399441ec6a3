import { describe, expect, it } from 'vitest';
import { createCatalog } from '../../src/catalog/catalog';
import { parseCatalogFile } from '../../src/catalog/parseCatalogFile';
import { suggestProducts } from '../../src/catalog/suggestProducts';

const STARTER_PAINTS_CSV = `brand,line,name,capacityMl
Citadel,Base,Harbour Blue,12
Vallejo,Game Color,Lamp Black,18`;
const PAINTS_CSV = `brand,line,name,code,colorHex,capacityMl,barcodes,isDiscontinued
Citadel Colour,Base,Harbour Blue,991,#102040,24,0012345678905,1
Warhammer Colour,Base,Harbour Blue,992,#102040,18,,
Acme,Retired,Lamp Black,,,,,1
Acme,Studio,Lamp Black,,,,,
Vallejo,Model Color,Lamp Black,70.950,,,,
Vallejo,Model Air,Moss,71.001,#204020,,,
Vallejo,Model Air,Moss,71.002,#406040,,,
Tamiya,Acrylic,Umber 2,XF-20,,,,
Tamiya,Acrylic,Chalk,XF-2,,,,`;
const GAMES_CSV = `name,publisher,popularity
Harbour Kings,Acme,10
Harbour Merchants,Acme,90000
Harbour Merchants,Acme Verlag,50
Château & Crown,,5
Sunken Atlas (Second Edition) (English),,5
Sunken Atlas™ (2nd Edition),,5`;

const catalog = createCatalog([
  ...parseCatalogFile('paints.csv', STARTER_PAINTS_CSV).entries.map((entry) => ({
    ...entry,
    isStarter: true,
  })),
  ...parseCatalogFile('paints.csv', PAINTS_CSV).entries,
  ...parseCatalogFile('board-games.csv', GAMES_CSV).entries,
  ...parseCatalogFile('miniatures.csv', 'name,system\nPikemen,"Warhammer 40,000"').entries,
]);

async function getProducts(query, { category = 'paint', brand = null } = {}) {
  const context = { loadCatalog: async () => catalog };
  return (await suggestProducts(context, { query, category, brand })).products;
}

describe('suggestProducts', () => {
  it.each(['sunken', 'sunken second edition'])(
    'returns one normalized title for %s',
    async (query) => {
      expect(await getProducts(query)).toMatchObject([{ name: 'Sunken Atlas', edition: '2nd' }]);
    },
  );

  it.each([
    ['bl harb', 'Harbour Blue'],
    ['warhammer base harb', 'Harbour Blue'],
    ['harbuor blue', 'Harbour Blue'],
    ['chateau and cr', 'Château & Crown'],
    ['40k pike', 'Pikemen'],
    ['70950', 'Lamp Black'],
    ['vallejo 70.95', 'Lamp Black'],
    ['xf2', 'Chalk'],
    ['tamiya xf-2', 'Chalk'],
  ])('ranks first, for %j, %s', async (query, expectedName) => {
    expect((await getProducts(query))[0].name).toBe(expectedName);
  });

  it.each(['', ' ?! ', 'quixotic', 'harbuor bleu', '70.951', '4006381333931'])(
    'returns nothing for %j',
    async (query) => {
      expect(await getProducts(query)).toEqual([]);
    },
  );

  it('returns at most five products', async () => {
    expect(await getProducts('a')).toHaveLength(5);
  });

  it('merges pot sizes, brand aliases and sources into the starter entry', async () => {
    expect(await getProducts('harbour blue')).toMatchObject([
      { brand: 'Citadel', capacity: '12 ml' },
    ]);
  });

  it('keeps different colours that share a name and line', async () => {
    expect(await getProducts('moss')).toMatchObject([
      { productCode: '71.001' },
      { productCode: '71.002' },
    ]);
  });

  it('returns the pot size that a barcode identifies', async () => {
    expect(await getProducts('0 12345-67890 5')).toMatchObject([
      { capacity: '24 ml', barcode: '012345678905' },
    ]);
  });

  it('ranks starter entries first and discontinued entries last', async () => {
    expect((await getProducts('lamp')).map(({ line }) => line)).toEqual([
      'Game Color',
      'Studio',
      'Model Color',
      'Retired',
    ]);
  });

  it('ranks the requested brand first', async () => {
    expect((await getProducts('lamp', { brand: 'ACME' }))[0].line).toBe('Studio');
  });

  it('ranks by category, then popularity, without excluding other categories', async () => {
    const products = await getProducts('harb', { category: 'board_game' });
    expect(products.map(({ name }) => name)).toEqual([
      'Harbour Merchants',
      'Harbour Kings',
      'Harbour Blue',
    ]);
  });
});
