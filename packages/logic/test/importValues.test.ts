import { describe, expect, it } from 'vitest';
import { importContents, planCsvImport } from './planCsvImport';

function createColumnCsv(header, values) {
  return [`Name,${header}`, ...values.map((value, index) => `Item ${index},"${value}"`)].join('\n');
}

describe('rows', () => {
  it('names the invalid row and field, and imports the other 599', () => {
    const quantities = Array.from({ length: 600 }, (_, index) => (index === 298 ? -1 : 1));
    const plan = planCsvImport(createColumnCsv('Qty', quantities));
    expect(plan.additions).toHaveLength(599);
    expect(plan.rejectedRows).toMatchObject([
      { rowNumber: 300, name: 'Item 298', field: 'quantity' },
    ]);
  });

  it.each([
    ['name', `${'a'.repeat(301)},1,`],
    ['quantity', 'Moss,1000001,'],
    ['army', `Moss,1,${'a'.repeat(301)}`],
    [null, 'Moss, dark,1,Host'],
  ])('rejects a row that exceeds a limit: field=%s', (field, line) => {
    expect(planCsvImport(`Name,Qty,Army\n${line}`)).toMatchObject({
      additions: [],
      rejectedRows: [{ field }],
    });
  });

  it('keeps codes as text and reports a truncated one', () => {
    const plan = planCsvImport('SKU,Name,Size,EAN\n70.950,011,17|18 ml,="0123"\n,Moss,,5.01E+12');
    expect(plan.additions).toMatchObject([
      { content: { productCode: '70.950', name: '011', capacity: '17|18 ml', barcode: '0123' } },
      { content: { barcode: null } },
    ]);
    expect(plan.notices).toMatchObject([{ rowNumber: 3, field: 'barcode' }]);
  });

  it('separates owned, wishlist and previously owned rows', () => {
    const { additions, rejectedRows } = planCsvImport(
      `objectname,own,wishlist,prevowned\n${'A,1,0,0\n'.repeat(200)}${'B,0,1,0\n'.repeat(30)}${'C,0,0,1\n'.repeat(5)}`,
    );
    expect(additions.map(({ content }) => content.ownershipStatus)).toEqual([
      ...Array(200).fill('owned'),
      ...Array(30).fill('wishlist'),
    ]);
    expect(rejectedRows.map(({ reason }) => reason)).toEqual(
      Array(5).fill('Marked as previously owned.'),
    );
  });

  it.each([
    ['Unit', { unassembled: 0, assembled: 0, primed: 0, painted: 1 }],
    ['Puzzle', null],
  ])('reads a status column that mixes progress and ownership: %s', (header, stageCounts) => {
    expect(
      importContents(`${header},Status\nA,Done\nB,Done\nC,Done\nD,Wishlist\nE,Sold`),
    ).toMatchObject([
      ...Array(3).fill({ ownershipStatus: 'owned', stageCounts }),
      { ownershipStatus: 'wishlist', stageCounts: null, notes: null },
    ]);
  });

  it('reads counts and marks in an owned column', () => {
    const contents = importContents(createColumnCsv('Owned', ['3', 'x', '', '0', 'no']));
    expect(contents.map(({ quantity }) => quantity)).toEqual([3, 1]);
  });

  it('rounds a fraction up with a notice and skips a quantity of 0', () => {
    expect(planCsvImport(createColumnCsv('Qty', ['1,5', 'x3', '0']))).toMatchObject({
      additions: [{ content: { quantity: 2 } }, { content: { quantity: 3 } }],
      notices: [{ rowNumber: 2, reason: 'Quantity “1,5” was rounded up to 2.' }],
      rejectedRows: [{ rowNumber: 4 }],
    });
  });

  it.each([
    ['Price paid', '-7'],
    ['Price paid', '2 for 5'],
    ['Date opened', '2026-02-30'],
    ['Colour hex', '#12'],
    ['Condition', 'Dented lid'],
  ])('moves the invalid %s %j to the notes', (header, text) => {
    expect(planCsvImport(createColumnCsv(header, [text]))).toMatchObject({
      additions: [
        {
          content: {
            pricePaidCents: null,
            openedOn: null,
            colorHex: null,
            notes: `${header}: ${text}`,
          },
        },
      ],
      notices: [{ rowNumber: 2 }],
    });
  });

  it.each([
    ['Qty,State', '5,Based', [0, 0, 0, 5]],
    ['Qty,Built,Primed,Painted', '5,yes,yes,no', [0, 0, 5, 0]],
    ['Qty,Primed,Painted', '20,5,10', [5, 0, 5, 10]],
    ['Qty,Built,Primed,Painted', '10,9,6,4', [1, 3, 2, 4]],
    ['Unassembled,Painted', '2,3', [2, 0, 0, 3]],
  ])(
    'reads painting progress from %s',
    (headers, cells, [unassembled, assembled, primed, painted]) => {
      expect(importContents(`Unit,${headers}\nPikemen,${cells}`)).toMatchObject([
        {
          quantity: unassembled + assembled + primed + painted,
          stageCounts: { unassembled, assembled, primed, painted },
        },
      ]);
    },
  );
});

describe('prices', () => {
  it.each([
    ['$1,234.56', 123456, 'USD'],
    ['1.234,56 €', 123456, 'EUR'],
    ['4,55', 455, 'USD'],
    ['19.99', 1999, 'USD'],
    ['１９.９９', 1999, 'USD'],
    ['1500 JPY', 1500, 'JPY'],
    ['¥1,500', 1500, 'JPY'],
    ['0', 0, 'USD'],
    ['gift', 0, 'USD'],
    ['', null, null],
  ])('reads %j', (text, pricePaidCents, currencyCode) => {
    expect(importContents(createColumnCsv('Price', [text]))).toMatchObject([
      { pricePaidCents, currencyCode },
    ]);
  });

  it('divides a total and takes the currency from the header', () => {
    expect(importContents('Name,Qty,Total cost (£)\nMoss,4,10')).toMatchObject([
      { pricePaidCents: 250, currencyCode: 'GBP' },
    ]);
  });

  it('reports a symbol that contradicts the currency column', () => {
    expect(planCsvImport('Name,Price,Currency\nMoss,$4,EUR').notices).toMatchObject([
      { field: 'unitPrice' },
    ]);
  });

  it('resolves the decimal separator from the column or the option', () => {
    const csvText = createColumnCsv('Price', ['1.500']);
    expect(planCsvImport(csvText)).toMatchObject({
      additions: [],
      ambiguities: [{ option: 'decimalSeparator' }],
    });
    expect(importContents(csvText, { decimalSeparator: ',' })[0].pricePaidCents).toBe(150000);
    expect(importContents(`${csvText}\nRust,"4,55"`)[0].pricePaidCents).toBe(150000);
  });
});

describe('dates', () => {
  it.each([
    '2026-03-18',
    '2026/3/18',
    '2026-03-18T23:30:00-10:00',
    '18.03.2026',
    '3/18/26 9:05 PM',
    '18-Mar-26',
    'Wednesday, March 18th, 2026',
    '46099',
  ])('reads %j', (text) => {
    expect(importContents(createColumnCsv('Opened', [text]))[0].openedOn).toBe('2026-03-18');
  });

  it('resolves the order from the column or the option', () => {
    const csvText = createColumnCsv('Opened', ['03/04/2026', '05/06/2026']);
    expect(planCsvImport(csvText)).toMatchObject({
      additions: [],
      ambiguities: [{ option: 'dateOrder', message: expect.stringContaining('03/04/2026') }],
    });
    expect(importContents(csvText, { dateOrder: 'mdy' })[0].openedOn).toBe('2026-03-04');
    expect(importContents(`${csvText}\nRust,25/12/2025`)[0].openedOn).toBe('2026-04-03');
  });
});
