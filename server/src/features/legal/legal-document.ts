import type { Locale } from '@wind-band/contract/fields';

interface LegalDocument {
  title: string;
  /** The paragraphs of each section, keyed by its heading. */
  sections: Record<string, string[]>;
}

export type LocalizedDocument = Record<Locale, LegalDocument>;
