function splitCodes(codes: string): string[] {
  return codes.trim().split(/\s+/);
}

const COMMON_CODES = splitCodes('USD EUR GBP CAD AUD NZD JPY CHF SEK NOK DKK PLN CZK MXN BRL');
const OTHER_CODES = splitCodes(`
  AED AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BSD BTN BWP BYN BZD CDF CLP CNY
  COP CRC CUP CVE DJF DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR
  ILS INR IQD IRR ISK JMD JOD KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL
  MGA MKD MMK MNT MOP MRU MUR MVR MWK MYR MZN NAD NGN NIO NPR OMR PAB PEN PGK PHP PKR PYG QAR RON
  RSD RUB RWF SAR SBD SCR SDG SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD
  TWD TZS UAH UGX UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG
`);

/** The circulating ISO 4217 currencies: the common ones, then the rest alphabetically. */
export const CURRENCY_CODES: readonly string[] = [...COMMON_CODES, ...OTHER_CODES];

const ZERO_DIGIT_CODES = new Set(
  splitCodes('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'),
);
const THREE_DIGIT_CODES = new Set(splitCodes('BHD IQD JOD KWD LYD OMR TND'));

/**
 * Returns the ISO 4217 minor unit exponent. Intl's value varies with the device's CLDR version,
 * and a stored amount must mean the same on every device.
 */
export function getMinorUnitDigits(currencyCode: string): number {
  if (ZERO_DIGIT_CODES.has(currencyCode)) return 0;
  return THREE_DIGIT_CODES.has(currencyCode) ? 3 : 2;
}
