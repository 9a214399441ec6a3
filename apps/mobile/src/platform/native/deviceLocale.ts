import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../types';

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0] ?? 'USD',
  };
}
