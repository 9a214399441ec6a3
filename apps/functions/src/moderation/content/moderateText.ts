import type { FlagReason, ModerationFinding } from '@shelfwyrm/types';
import { LISTING_CONTACT_RULES, PHOTO_CONTACT_RULES } from './contactRules';
import { PAYMENT_RULE } from './paymentRule';
import { loadProfanityRule } from './profanityRule';
import { PROHIBITED_GOODS_RULE } from './prohibitedGoodsRule';
import { RECAST_RULE } from './recastRule';
import type { TextMatch } from './textRule';

export const MAX_EXCERPT_LENGTH = 120;
const EXCERPT_MARGIN = 30;

/** Removes accents and invisible characters, and unifies digits, dashes, apostrophes and whitespace. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ');
}

function createExcerpt(text: string, { startIndex, endIndex }: TextMatch): string {
  return (
    text
      .slice(Math.max(0, startIndex - EXCERPT_MARGIN), endIndex + EXCERPT_MARGIN)
      .slice(0, MAX_EXCERPT_LENGTH)
      // Slicing can split a surrogate pair.
      .replace(/\p{Cs}/gu, '')
      .trim()
  );
}

/** Returns at most one finding per reason. `photoIndex` is `null` unless `text` is OCR output. */
export async function moderateText(
  text: string,
  photoIndex: number | null,
): Promise<ModerationFinding[]> {
  const contactRules = photoIndex === null ? LISTING_CONTACT_RULES : PHOTO_CONTACT_RULES;
  const rules = [
    await loadProfanityRule(),
    PAYMENT_RULE,
    ...contactRules,
    RECAST_RULE,
    PROHIBITED_GOODS_RULE,
  ];
  const normalizedText = normalizeCharacters(text);
  const lowercaseText = normalizedText.toLowerCase();
  const excerpts = new Map<FlagReason, string>();
  for (const { reason, findMatch } of rules) {
    const match = excerpts.has(reason) ? undefined : findMatch(lowercaseText);
    if (match) excerpts.set(reason, createExcerpt(normalizedText, match));
  }
  return Array.from(excerpts, ([reason, excerpt]) => ({ reason, excerpt, photoIndex }));
}
