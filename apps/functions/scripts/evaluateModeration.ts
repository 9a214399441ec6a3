import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS, type ModerationFinding } from '@shelfwyrm/types';
import Papa from 'papaparse';
import { createContentModerator } from '../src/moderation/content/createContentModerator';
import { readUtf8File } from './catalogImport/catalogSource';
import { calculatePercentile } from './evaluation/scoreOutcomes';

const USAGE = 'Usage: npm run -s moderation:evaluate -- <catalog directory> <image directory>';
const BUNDLE_TEXT_COUNT = 1_200;
const ADVERSARIAL_FRAGMENTS = [
  'a',
  '1',
  '1 ',
  'a.',
  'a@',
  'one ',
  'o',
  'no recast ',
  'cockpit ',
  'assassin',
  'not a ',
];

interface Measurement {
  name: string;
  findings: ModerationFinding[];
  durationMs: number;
}

const moderator = createContentModerator();

async function measureContent(
  name: string,
  texts: string[],
  photos: Buffer[] = [],
): Promise<Measurement> {
  const startTime = performance.now();
  const findings = await moderator.moderateContent({ texts, photos }, new AbortController().signal);
  return { name, findings, durationMs: performance.now() - startTime };
}

async function listFiles(directory: string, namePattern: RegExp): Promise<string[]> {
  const absoluteDirectory = path.resolve(process.env.INIT_CWD ?? '', directory);
  const fileNames = (await readdir(absoluteDirectory, { recursive: true })).filter((name) =>
    namePattern.test(name),
  );
  if (fileNames.length === 0)
    throw new Error(`No matching files: directory=${directory} pattern=${namePattern.source}`);
  return fileNames.toSorted().map((name) => path.join(absoluteDirectory, name));
}

async function readProductNames(filePath: string): Promise<string[]> {
  const { data } = Papa.parse<{ name?: string; title?: string }>(await readUtf8File(filePath), {
    header: true,
    skipEmptyLines: true,
  });
  return data.flatMap((row) => row.name ?? row.title ?? []);
}

function printDuration({ name, durationMs }: Measurement): void {
  console.log(`${name}: ${durationMs.toFixed(0)} ms`);
}

function printFlagRate(heading: string, measurements: Measurement[]): void {
  const flagged = measurements.filter(({ findings }) => findings.length > 0);
  const percentage = ((100 * flagged.length) / measurements.length).toFixed(3);
  const durationsMs = measurements.map(({ durationMs }) => durationMs);
  const latencies = [0.5, 0.95].map((fraction) =>
    calculatePercentile(durationsMs, fraction).toFixed(2),
  );
  console.log(
    `${heading}: ${flagged.length}/${measurements.length} flagged (${percentage}%), median / p95 ${latencies.join(' / ')} ms`,
  );
  for (const { name, findings } of flagged) {
    for (const { reason, excerpt } of findings) console.log(`  ${name}: ${reason} "${excerpt}"`);
  }
}

async function evaluateTexts(names: string[]): Promise<void> {
  printDuration(
    await measureContent('First call, largest bundle', names.slice(0, BUNDLE_TEXT_COUNT)),
  );
  const measurements: Measurement[] = [];
  for (const name of names) measurements.push(await measureContent(name, [name]));
  printFlagRate('Product names', measurements);
  for (const length of [LIMITS.notesLength, 4 * LIMITS.notesLength]) {
    const durationsMs: number[] = [];
    for (const fragment of ADVERSARIAL_FRAGMENTS) {
      durationsMs.push((await measureContent(fragment, [''.padEnd(length, fragment)])).durationMs);
    }
    console.log(
      `Slowest adversarial text of ${length} characters: ${Math.max(...durationsMs).toFixed(0)} ms`,
    );
  }
}

async function evaluateImages(filePaths: string[]): Promise<void> {
  const measurements: Measurement[] = [];
  for (const filePath of filePaths) {
    const photos = [await readFile(filePath)];
    if (measurements.length === 0)
      printDuration(await measureContent('First photo, with model loading', [], photos));
    measurements.push(await measureContent(path.basename(filePath), [], photos));
  }
  printFlagRate('Images', measurements);
}

const [catalogDirectory, imageDirectory, ...extraArguments] = process.argv.slice(2);
try {
  if (!catalogDirectory || !imageDirectory || extraArguments.length > 0) throw new Error(USAGE);
  const catalogPaths = await listFiles(catalogDirectory, /\.csv$/i);
  const imagePaths = await listFiles(imageDirectory, /\.(?:jpe?g|png|webp|avif)$/i);
  await evaluateTexts((await Promise.all(catalogPaths.map(readProductNames))).flat());
  await evaluateImages(imagePaths);
  console.log(`Peak RSS: ${Math.round(process.resourceUsage().maxRSS / 1024)} MiB`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
