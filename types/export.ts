import type { Translator } from '@/locales/translator';

import type { MapDocument } from './document';
import type { Size } from './geometry';
import type { PaperFormat } from './layout';

export interface CardSettings {
  style: 'table' | 'grid';
  /** An answer key shows punch patterns, answers and hidden codes; a blank card shows none. */
  isKey: boolean;
}

export interface ExportSettings {
  content: 'map' | 'card' | 'both';
  card: CardSettings;
  copierMode: boolean;
  includeSolution: boolean;
  includeDescriptionSheets: boolean;
}

export type ExportFormat = 'pdf' | 'png';

export type ExportDestination = 'share' | 'print' | 'mail' | 'photos';

export type MapsPerSheet = 1 | 2 | 4;

export interface PackSettings {
  courseIds: readonly string[];
  copyCount: number;
  paperFormat: PaperFormat;
  mapsPerSheet: MapsPerSheet;
  /** Null keeps each course's own scale. */
  scaleDenominator: number | null;
  /** `onMap` puts the punch boxes in the map's margin; a card style prints separate cards. */
  cards: 'onMap' | CardSettings['style'] | 'none';
  /** False keeps each course's own setting. */
  hideCodes: boolean;
  copierMode: boolean;
  includeAnswerKey: boolean;
  includeFlagList: boolean;
  includeTeamGrid: boolean;
  teamCount: number;
  includeMarkers: boolean;
}

/** What every card, list and key of one export has in common. */
export interface SheetOptions {
  document: MapDocument;
  translator: Translator;
  date: Date | null;
  pageSize: Size;
}

export type PrintContext = Omit<SheetOptions, 'pageSize'>;
