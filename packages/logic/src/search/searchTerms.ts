import { createNameKey, tokenizeText } from '../text';

const DIGIT_SEPARATOR_PATTERN = /([0-9０-９])[.,\-．，－](?=[0-9０-９])/g;
const GRAY_PATTERN = /gr[ae]y/;

function removeDigitSeparators(text: string): string {
  return text.replace(DIGIT_SEPARATOR_PATTERN, '$1');
}

/** Returns the distinct terms of `query`. A number such as `70.950` is a single term. */
export function parseQueryTerms(query: string): string[] {
  return [...new Set(tokenizeText(removeDigitSeparators(query)))];
}

/** Returns the words of `text`, its numbers without separators, and both spellings of gray. */
export function extractTextWords(text: string): string[] {
  const joinedText = removeDigitSeparators(text);
  const words = tokenizeText(joinedText === text ? text : `${text} ${joinedText}`);
  const spellingVariants = words
    .filter((word) => GRAY_PATTERN.test(word))
    .map((word) => word.replace(GRAY_PATTERN, (match) => (match === 'gray' ? 'grey' : 'gray')));
  return words.concat(spellingVariants);
}

/** Returns the forms in which `code` is typed: `WP-2047` yields `wp`, `2047` and `wp2047`. */
export function extractCodeWords(code: string): string[] {
  const compactCode = createNameKey(code);
  const numbers = compactCode.match(/\d+/g) ?? [];
  return [...new Set([compactCode, ...extractTextWords(code), ...numbers])];
}
