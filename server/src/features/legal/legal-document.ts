import type { Locale } from '@wind-band/contract/fields';

/** A paragraph, or the items of a bulleted list. */
export type TextBlock = string | string[];

interface LegalDocument {
  title: string;
  /** The blocks of each section, keyed by its heading. */
  sections: Record<string, TextBlock[]>;
}

export type LocalizedDocument = Record<Locale, LegalDocument>;
