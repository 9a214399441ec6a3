/** Accepts a hex code with or without its `#`, in either case. */
export function normalizeColorHex(text: string): string | null {
  return text.trim() === '' ? null : `#${text.trim().replace(/^#/, '').toUpperCase()}`;
}
