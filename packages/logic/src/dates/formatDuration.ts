import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';

const UNITS = [
  { unitName: 'day', unitMs: DAY_MS },
  { unitName: 'hour', unitMs: HOUR_MS },
  { unitName: 'minute', unitMs: MINUTE_MS },
];

/**
 * Formats `durationMs` in its largest whole unit. It rounds down, so the time remaining until a
 * deadline is never overstated.
 */
export function formatDuration(durationMs: number): string {
  const unit = UNITS.find(({ unitMs }) => durationMs >= unitMs);
  if (!unit) return 'less than a minute';
  const unitCount = Math.floor(durationMs / unit.unitMs);
  return `${unitCount} ${unit.unitName}${unitCount === 1 ? '' : 's'}`;
}
