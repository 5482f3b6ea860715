import type { Point } from './geometry';

export type PaperFormat = 'A5' | 'A4' | 'A3' | 'Letter';

/** The suffix is the orientation: portrait or landscape. */
export type Paper = `${PaperFormat}${'P' | 'L'}`;

export type DescriptionStyle = 'symbols' | 'words' | 'both';

export interface LayoutSettings {
  circleMm: number;
  numberPt: number;
  autoNumbers: boolean;
  lineMm: number;
  gapMm: number;
  showTime: boolean;
  /** Top-left corner of the title in paper millimetres; null selects a free position. */
  titlePos: Point | null;
  titlePt: number;
  showTitle: boolean;
  /** Top-left corner of the panel in paper millimetres; null selects a free position. */
  descPanelPos: Point | null;
  showDescPanel: boolean;
  descCellMm: number;
  descStyle: DescriptionStyle;
}

/** The map's `titlePos` is stored at the document's top level. */
export type MapLayoutSettings = Omit<LayoutSettings, 'titlePos'>;

export interface NorthSettings {
  style: 'none' | 'arrow' | 'lines';
  /** Clockwise from the top of the image. */
  angleDegrees: number;
}
