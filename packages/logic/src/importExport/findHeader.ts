import { countUsedCells, parseCsvSamples, type CsvRow, type CsvSample } from '../csv';
import { isKnownHeader } from './headerSynonyms';

/** A title or a data row can equal one header synonym by coincidence. */
export const MIN_KNOWN_HEADER_COUNT = 2;

export interface HeaderCandidate {
  delimiter: string | undefined;
  header: CsvRow;
  knownHeaderCount: number;
  /** Compared lexicographically; higher is better. */
  scores: number[];
}

function countValues({ cells }: CsvRow): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function findCandidate({ delimiter, rows }: CsvSample): HeaderCandidate[] {
  const valueCounts = rows.map(countValues);
  const maxValueCount = Math.max(...valueCounts);
  // Only title rows precede the header, and they have fewer values than the widest row.
  const [bestRow] = rows
    .slice(0, valueCounts.indexOf(maxValueCount) + 1)
    .concat(rows.filter(({ cells }) => cells.length > 1 && cells.every(isKnownHeader)))
    .map((header) => {
      const knownHeaderCount = new Set(header.cells.filter(isKnownHeader)).size;
      const isWide = countValues(header) > maxValueCount / 2;
      const rank = knownHeaderCount >= MIN_KNOWN_HEADER_COUNT ? knownHeaderCount : Number(isWide);
      return { header, knownHeaderCount, rank };
    })
    .sort((first, second) => second.rank - first.rank);
  if (!bestRow) return [];

  const { header, knownHeaderCount, rank } = bestRow;
  const columnCount = header.cells.length;
  const delimitedRowCount = rows.filter(({ cells }) => cells.length > 1).length;
  const scores = [
    rank,
    Number(columnCount > 1 && delimitedRowCount > rows.length / 2),
    knownHeaderCount,
    rows.filter(({ cells }) => cells.length === columnCount).length / rows.length,
    countUsedCells(header.cells),
  ];
  return [{ delimiter, header, knownHeaderCount, scores }];
}

function compareCandidates(first: HeaderCandidate, second: HeaderCandidate): number {
  return second.scores.map((score, index) => score - (first.scores[index] ?? 0)).find(Boolean) ?? 0;
}

/** Finds the delimiter and the header row by header synonyms, or else by the table's shape. */
export function findHeader(csvText: string): HeaderCandidate | undefined {
  return parseCsvSamples(csvText).flatMap(findCandidate).sort(compareCandidates)[0];
}
