import { getOrCreate } from '../getOrCreate';

export type InstantStyle = 'date' | 'dateTime' | 'month';

const OPTIONS_BY_STYLE: Record<InstantStyle | 'calendarDate', Intl.DateTimeFormatOptions> = {
  calendarDate: { year: 'numeric', month: 'long', day: 'numeric', timeZone: 'UTC' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  month: { year: 'numeric', month: 'long' },
};

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(
  languageTag: string,
  style: keyof typeof OPTIONS_BY_STYLE,
): Intl.DateTimeFormat {
  // A formatter captures the device's time zone, which can change while the app runs.
  return getOrCreate(
    formatters,
    `${languageTag} ${style} ${new Date().getTimezoneOffset()}`,
    () => new Intl.DateTimeFormat(languageTag, OPTIONS_BY_STYLE[style]),
  );
}

/** Formats a `YYYY-MM-DD` date as the same day in every time zone. */
export function formatCalendarDate(date: string, languageTag: string): string {
  return getFormatter(languageTag, 'calendarDate').format(Date.parse(`${date}T12:00:00Z`));
}

/** Returns the day of `date` in the device's time zone, as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Formats `instant`, in epoch milliseconds, in the device's time zone. */
export function formatInstant(instant: number, languageTag: string, style: InstantStyle): string {
  return getFormatter(languageTag, style).format(instant);
}
