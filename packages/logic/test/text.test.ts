import { describe, expect, it } from 'vitest';
import { normalizeText, tokenizeText } from '../src/text';

describe('normalizeText', () => {
  it.each([
    ['ÉOWYN', 'eowyn'],
    ['E\u0301owyn', 'eowyn'],
    ["T'au", 'tau'],
    ['T’au T´au', 'tau tau'],
    ['Weißgrün Æther Łódź İstanbul', 'weissgrun aether lodz istanbul'],
    ['Warhammer™ ４０Ｋ', 'warhammer 40k'],
    ['ｶﾞﾝﾀﾞﾑ', 'ガンダム'],
    ['パズル', 'パズル'],
    ['Чёрный', 'чёрный'],
  ])('normalizes %s to %s', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});

describe('tokenizeText', () => {
  it.each([
    ["Emperor's Children (2nd-edition)", ['emperors', 'children', '2nd', 'edition']],
    ['70.950', ['70', '950']],
    ['ウォーハンマー・Кодекс', ['ウォーハンマー', 'кодекс']],
    [' ( ❤️ ', []],
  ])('tokenizes %s', (text, expectedTokens) => {
    expect(tokenizeText(text)).toEqual(expectedTokens);
  });
});
