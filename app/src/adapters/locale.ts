import type { Locale } from '@wind-band/contract/fields';
import { getLocales } from 'expo-localization';

/** Returns whichever of Japanese and English comes first in the phone's languages, and English if neither does. */
export function getDeviceLocale(): Locale {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'ja' || code === 'en') ?? 'en';
}
