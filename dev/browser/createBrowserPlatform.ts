import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getCountry, getCurrencies } from 'react-native-localize';
import type { Platform } from '@/platform/types';
import { camera } from './adapters/camera';
import { files } from './adapters/files';
import { googleSignIn } from './adapters/googleSignIn';
import { imageResizer } from './adapters/imageResizer';
import { network } from './adapters/network';
import { photoPicker } from './adapters/pickers';

export function createBrowserPlatform(): Platform {
  return {
    googleSignIn,
    storage: createAsyncStorage('shelfwyrm'),
    network,
    camera,
    photoPicker,
    imageResizer,
    files,
    locale: {
      languageTag: navigator.language,
      countryCode: getCountry(),
      currencyCode: getCurrencies()[0] ?? 'USD',
    },
    hideSplashScreen: () => Promise.resolve(),
  };
}
