import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { parseCsvRows, parseCsvTable } from '../src';

const isHeaderRow = (cells) => cells.includes('name');
const parseCells = (csvText) => parseCsvTable(csvText, isHeaderRow)?.rows.map(({ cells }) => cells);

describe('parseCsvTable', () => {
  it.each([
    ['commas', 'name,code\n"Red, dark",70.950'],
    ['semicolons', 'name;code\nRed, dark;70.950'],
    ['tabs', 'name\tcode\nRed, dark\t70.950'],
    ['pipes', 'name|code\nRed, dark|70.950'],
    ['a BOM and CRLF', '\ufeff"name";code\r\nRed, dark;70.950\r\n'],
    ['mixed line breaks', 'name;code\rRed, dark;70.950\r\n\n'],
    ['blank rows', '\n;\nname;code\n ; \nRed, dark;70.950\n;'],
    ['title rows', 'sep=;\nPaints, inks, washes\nname;code\nRed, dark;70.950'],
    ['a repeated header', 'name;code\nRed, dark;70.950\nname;code'],
  ])('parses a file with %s', (_, csvText) => {
    expect(parseCells(csvText)).toEqual([['Red, dark', '70.950']]);
  });

  it('stops with an error at an overlong row', () => {
    expect(
      parseCsvTable(`name\nRed\n"${'Blue\n'.repeat(100_000)}`, isHeaderRow).rows,
    ).toMatchObject([
      { cells: ['Red'] },
      { lineNumber: 3, syntaxError: expect.stringContaining('Row exceeds 131072 characters') },
    ]);
  });

  it('does not split a single column on semicolons', () => {
    expect(parseCells('name\nRed; dark\nBlue; pale')).toEqual([['Red; dark'], ['Blue; pale']]);
  });

  it.each(['', 'title,code\nRed,1'])('returns null without a header row: %j', (csvText) => {
    expect(parseCsvTable(csvText, isHeaderRow)).toBeNull();
  });
});

describe('parseCsvRows', () => {
  it('reports an unterminated quote on the line where its row starts', () => {
    expect(parseCsvRows('a,"b\r\nc"\r\n\r\nd,"e\r\nf', ',')).toMatchObject([
      { cells: ['a', 'b\nc'], lineNumber: 1, syntaxError: null },
      { lineNumber: 4, syntaxError: 'Quoted field unterminated' },
    ]);
  });

  it('preserves cells and line numbers across chunk boundaries', () => {
    const expectedRows = Array.from({ length: 20_000 }, (_, index) => ({
      cells: [`Row ${index}`, 'two\nlines', `a "quoted", ${'é'.repeat(index % 23)}`],
      lineNumber: 2 * index + 1,
      syntaxError: null,
    }));
    expect(parseCsvRows(Papa.unparse(expectedRows.map(({ cells }) => cells)))).toEqual(
      expectedRows,
    );
  });
});
