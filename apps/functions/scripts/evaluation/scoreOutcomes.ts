import {
  createBarcodeKey,
  createNameKey,
  findPaintBrand,
  findPaintLine,
  normalizePaintBrand,
} from '@shelfwyrm/logic';
import { CONFIDENCE_THRESHOLD, type ScanResult } from '@shelfwyrm/types';
import type { Label } from './labels';

const UNTITLED_KINDS = ['paint', 'barcode', 'negative', 'loose_miniature'];

const SERIES_PREFIX_PATTERN = /^(Codex|Codex Supplement|Battletome): /;

export interface Outcome {
  label: Label;
  result: ScanResult | null;
  /** The catalog lists the result's name under the result's product code. */
  isCatalogName: boolean;
}

export interface Score {
  metricName: string;
  matchCount: number;
  totalCount: number;
}

type Predicate = (outcome: Outcome) => boolean;

/** Ignores only case, accents, spaces and punctuation. */
function isEqualText(expected?: string | null, actual?: string | null): boolean {
  return expected != null && actual != null && createNameKey(expected) === createNameKey(actual);
}

const isPaint: Predicate = ({ label }) => label.kind === 'paint';
const isBoxOrBook: Predicate = ({ label }) => !UNTITLED_KINDS.includes(label.kind);
const hasExactName: Predicate = ({ label, result }) =>
  isEqualText(label.expected.name, result?.fields.name);
/** Also accepts a series prefix, and the catalog's name for the labelled product code. */
const hasEquivalentName: Predicate = (outcome) => {
  const { expected } = outcome.label;
  const { name, productCode } = outcome.result?.fields ?? {};
  return (
    hasExactName(outcome) ||
    isEqualText(expected.name, name?.replace(SERIES_PREFIX_PATTERN, '')) ||
    (outcome.isCatalogName && isEqualText(expected.code, productCode))
  );
};
const hasCorrectBrand: Predicate = ({ label, result }) =>
  isEqualText(
    normalizePaintBrand(label.expected.brand ?? ''),
    normalizePaintBrand(result?.fields.brand ?? ''),
  );
const hasConfidentName: Predicate = ({ result }) =>
  (result?.confidence.name ?? 0) >= CONFIDENCE_THRESHOLD;

const hasCorrectLine: Predicate = ({ label: { expected }, result }) => {
  const brand = findPaintBrand(expected.brand ?? '');
  const line = brand && findPaintLine(brand, expected.line ?? '');
  return isEqualText(line?.name ?? expected.line, result?.fields.line);
};

/** Each metric is its denominator's predicate, then its numerator's. */
function defineMetrics(hasCorrectName: Predicate): Record<string, [Predicate, Predicate]> {
  const isCorrectPaint: Predicate = (outcome) =>
    isPaint(outcome) && hasCorrectName(outcome) && hasCorrectBrand(outcome);
  return {
    'Paint brand and name': [isPaint, isCorrectPaint],
    'Paint line, of those': [
      (outcome) => isCorrectPaint(outcome) && outcome.label.expected.line != null,
      hasCorrectLine,
    ],
    'Box or book title': [
      (outcome) => isBoxOrBook(outcome) && outcome.label.expected.name != null,
      hasCorrectName,
    ],
    'Box or book category': [
      isBoxOrBook,
      ({ label, result }) => isEqualText(label.expected.category, result?.fields.category),
    ],
    'Box brand': [
      (outcome) => isBoxOrBook(outcome) && outcome.label.expected.brand != null,
      hasCorrectBrand,
    ],
    System: [
      ({ label }) => label.expected.system != null,
      ({ label, result }) => isEqualText(label.expected.system, result?.fields.system),
    ],
    'Piece count': [
      ({ label }) => label.expected.pieceCount != null,
      ({ label, result }) =>
        isEqualText(`${label.expected.pieceCount} pieces`, result?.fields.edition),
    ],
    Barcode: [
      ({ label }) => label.expected.barcode != null,
      ({ label, result }) =>
        createBarcodeKey(label.expected.barcode ?? '') ===
        createBarcodeKey(result?.fields.barcode ?? ''),
    ],
    'Confident names that are correct': [hasConfidentName, hasCorrectName],
    'Correct names that are confident': [hasCorrectName, hasConfidentName],
    'Negatives with a confident name': [({ label }) => label.kind === 'negative', hasConfidentName],
  };
}

export function scoreOutcomes(outcomes: Outcome[], nameRule: 'exact' | 'equivalent'): Score[] {
  const metrics = defineMetrics(nameRule === 'exact' ? hasExactName : hasEquivalentName);
  return Object.entries(metrics).map(([metricName, [isApplicable, isMatch]]) => {
    const applicableOutcomes = outcomes.filter(isApplicable);
    return {
      metricName,
      matchCount: applicableOutcomes.filter(isMatch).length,
      totalCount: applicableOutcomes.length,
    };
  });
}

/** Nearest-rank percentile; `fraction` is from 0 to 1. */
export function calculatePercentile(values: number[], fraction: number): number {
  return (
    values.toSorted((first, second) => first - second)[Math.ceil(fraction * values.length) - 1] ??
    NaN
  );
}
