import type { Language } from '@/locales/translator';

import type { DescriptionColumn } from './control';

/** The subpaths of a glyph that share one paint. */
export interface GlyphPart {
  /** Zero for a filled part. */
  strokeWidth: number;
  /** Relative commands only, from the glyph's centre, so a leading `M x y` positions the part. */
  data: string;
}

/** An IOF control description symbol. One cell of the sheet is 200 units wide. */
export interface DescriptionSymbol {
  id: string;
  /** Null for the start triangle and the full-width rows. */
  column: DescriptionColumn | null;
  /** The source package lacks some translations. */
  names: { en: string } & Partial<Record<Language, string>>;
  parts: GlyphPart[];
}
