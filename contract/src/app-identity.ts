import type { Locale } from './fields';

export const APP_NAMES: Record<Locale, string> = { ja: '吹奏楽コンクール速報', en: 'Wind Band Competition' };

/** The start of every link that opens the app. It must match `scheme` in app/expo-config.js. */
export const APP_LINK_PREFIX = 'windband://';
