import { formatCalendarDate, formatInstant, formatMoney } from '@shelfwyrm/logic';
import { usePlatform } from './PlatformContext';

export interface Formatters {
  formatMoney: (minorUnits: number, currencyCode: string) => string;
  /** Marketplace amounts are US dollars. */
  formatDollars: (cents: number) => string;
  formatCalendarDate: (date: string) => string;
  formatInstant: (instant: number, style: Parameters<typeof formatInstant>[2]) => string;
}

/** Returns formatters for the device's language. */
export function useFormatters(): Formatters {
  const { languageTag } = usePlatform().locale;
  return {
    formatMoney: (minorUnits, currencyCode) => formatMoney(minorUnits, currencyCode, languageTag),
    formatDollars: (cents) => formatMoney(cents, 'USD', languageTag),
    formatCalendarDate: (date) => formatCalendarDate(date, languageTag),
    formatInstant: (instant, style) => formatInstant(instant, languageTag, style),
  };
}
