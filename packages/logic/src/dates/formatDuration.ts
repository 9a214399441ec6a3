import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';

const UNITS = [
  { unitName: 'day', unitMs: DAY_MS, minCount: 3 },
  { unitName: 'hour', unitMs: HOUR_MS, minCount: 1 },
  { unitName: 'minute', unitMs: MINUTE_MS, minCount: 1 },
];

/**
 * Formats `durationMs` in minutes, in hours up to three days, or in days. It rounds down, so the
 * time remaining until a deadline is never overstated.
 */
export function formatDuration(durationMs: number): string {
  const unit = UNITS.find(({ unitMs, minCount }) => durationMs >= minCount * unitMs);
  if (!unit) return 'less than a minute';
  const unitCount = Math.floor(durationMs / unit.unitMs);
  return `${unitCount} ${unit.unitName}${unitCount === 1 ? '' : 's'}`;
}
