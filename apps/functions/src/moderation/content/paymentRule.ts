import { createNegationCheck } from './createNegationCheck';
import { createPatternRule } from './textRule';

const SERVICE_NAMES = [
  'paypal',
  'venmo',
  'zelle',
  'cashapp',
  'applepay',
  'applecash',
  'googlepay',
  'westernunion',
  'moneygram',
  'revolut',
];
const LETTER_VARIANTS: Partial<Record<string, string>> = {
  a: '[a@4*]',
  e: '[e3*]',
  l: '[l1|]',
  o: '[o0*]',
  s: '[s$5]',
};
const PLATFORM = '(?:(?:the|this) (?:app|site|marketplace)|this platform|shelfwyrm|escrow)';
const CRYPTOCURRENCY = '(?:bitcoin|btc|ethereum|eth|usdt|usdc|crypto(?:currency)?)';
const INSTRUMENT = `(?:cash|gift ?cards?|wire|pp|${CRYPTOCURRENCY})`;

/** Also matches "pay pal", "v.e.n.m.o" and "z3lle". */
function createObfuscatedSource(name: string): string {
  return Array.from(name, (letter) => LETTER_VARIANTS[letter] ?? letter).join('[ ._-]?');
}

const SOURCES = [
  ...SERVICE_NAMES.map(createObfuscatedSource),
  'f ?& ?f|pp ?f[n/]?f',
  '(?:as|via|pay|send|use|pp|otherwise) friends (?:and|&|n) family|(?<!(?:with|by) )friends (?:and|&|n) family (?:only|payments?)',
  "(?:wire|bank) transfers?|money orders?|(?:cashier'?s|personal) checks?|wire (?:me|the money)",
  `(?:pay|payments?)(?: me)? (?:by|in|with|via|using) (?:[a-z]{1,10} )?(?:${INSTRUMENT}|check)`,
  `(?:accept|accepting|i take|will take|prefer|send|mail)(?: me)? ${INSTRUMENT}`,
  `${INSTRUMENT} (?:only|accepted|preferred|payments?)`,
  'cash (?:on|at|upon|in) (?:local )?(?:pick ?up|delivery|collection|meet ?up|person|hand)',
  '(?:pay|pay me|payment|deal|sell|buy|this|talk|cheaper) (?:off|outside)(?: of)? the platform',
  String.raw`(?:to|tag:?|pay) \$[a-z][a-z0-9_]{3,20}`,
  '(?:pay|pay me|deal|deal with me|buy from me) direct(?:ly)?',
  `(?:outside|outside of|off|off of|bypass|skip) ${PLATFORM}|off[ -](?:app|platform)|(?:take (?:it|this)|deal|pay) off[ -]?site`,
  `(?:avoid|skip|dodge|bypass|save on|get around) (?:the )?(?:(?:app|site|platform|marketplace|seller|shelfwyrm)(?:'s)? )?fees?`,
];

export const PAYMENT_RULE = createPatternRule(
  'off_platform_payment',
  SOURCES,
  createNegationCheck(SOURCES.join('|')),
);
