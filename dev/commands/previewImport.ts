import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  CURRENCY_CODES,
  IMPORT_FIELDS,
  ImportError,
  planImport,
  readImportTable,
  suggestImportOptions,
  type ImportOptions,
  type ImportTable,
} from '@shelfwyrm/logic';
import { categorySchema } from '@shelfwyrm/types';

const AMBIGUITY_FLAGS = {
  dateOrder: '--date-order mdy|dmy',
  decimalSeparator: '--decimal-separator .|,',
};
const USAGE = `Usage: npm run -s import:preview -- <file> [--category <category>] [--currency <code>]
  [${AMBIGUITY_FLAGS.dateOrder}] [${AMBIGUITY_FLAGS.decimalSeparator}] [--map <header>=<field>|ignore]... [--show-mapping]`;

function parseChoice<Choice extends string>(
  flag: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice | null {
  if (value === undefined) return null;
  const choice = choices.find((candidate) => candidate === value);
  if (!choice)
    throw new Error(`Invalid --${flag} "${value}": expected one of ${choices.join(' ')}`);
  return choice;
}

function overrideMapping(
  { columns }: ImportTable,
  { mapping }: ImportOptions,
  assignment: string,
): void {
  const [, header, fieldName] = /^(.*)=(.*)$/s.exec(assignment) ?? [];
  const index = columns.findIndex((column) => column.header === header);
  if (index < 0) {
    const headers = columns.map((column) => column.header).join(', ');
    throw new Error(
      `Invalid --map "${assignment}": expected <header>=<field> with one of ${headers}`,
    );
  }
  const field = parseChoice('map', fieldName, [...IMPORT_FIELDS, 'ignore']);
  mapping[index] = field === 'ignore' ? null : field;
}

async function createPreview(): Promise<object> {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      category: { type: 'string' },
      currency: { type: 'string' },
      'date-order': { type: 'string' },
      'decimal-separator': { type: 'string' },
      map: { type: 'string', multiple: true, default: [] },
      'show-mapping': { type: 'boolean' },
    },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the package directory and stores the caller's directory in INIT_CWD.
  const table = readImportTable(await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath)));
  const options = suggestImportOptions(
    table,
    parseChoice('currency', flags.currency, CURRENCY_CODES) ?? 'USD',
  );
  options.category =
    parseChoice('category', flags.category, categorySchema.options) ?? options.category;
  options.dateOrder = parseChoice('date-order', flags['date-order'], ['mdy', 'dmy']);
  options.decimalSeparator = parseChoice('decimal-separator', flags['decimal-separator'], [
    '.',
    ',',
  ]);
  for (const assignment of flags.map) overrideMapping(table, options, assignment);
  if (flags['show-mapping']) {
    table.columns.forEach(({ header }, index) =>
      console.error(`${header}=${options.mapping[index] ?? 'ignore'}`),
    );
  }

  const { additions, rejectedRows, notices, ambiguities } = planImport(table, options, {
    items: [],
    armies: [],
  });
  if (ambiguities.length > 0) {
    throw new Error(
      ambiguities
        .map(({ option, message }) => `${message} Pass ${AMBIGUITY_FLAGS[option]}`)
        .join('\n'),
    );
  }
  const items = additions.map(({ content, newArmyName }) => ({
    ...content,
    armyName: newArmyName,
  }));
  return { items, rejectedRows, notices };
}

try {
  console.log(JSON.stringify(await createPreview(), null, 2));
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error instanceof ImportError ? error.userMessage : error.message);
  // process.exit() would truncate piped output.
  process.exitCode = 1;
}
