import { createControl, createCourse, createMapDocument } from '@/core/document/defaults';
import { createPresetPunches } from '@/core/punch/presets';
import type { MessageKey, Translator } from '@/locales/translator';
import type { Control, ControlKind } from '@/types/control';
import type { Course } from '@/types/course';
import type { IdGenerator, MapDocument } from '@/types/document';

import {
  SAMPLE_FINISH,
  SAMPLE_SHEET,
  SAMPLE_SITES,
  SAMPLE_START,
  type SampleSite,
} from './sample-sites';

interface SampleCourse extends Partial<Course> {
  nameKey: MessageKey;
  codes: number[];
}

const SAMPLE_COURSES: SampleCourse[] = [
  { nameKey: 'sample.courses.short', codes: [31, 32, 33, 34, 35, 37, 38] },
  {
    nameKey: 'sample.courses.long',
    codes: [33, 39, 40, 41, 44, 45, 46, 43, 36, 47, 50, 48, 49, 31],
    type: 'competition',
    level: 'intermediate',
    difficulty: 'medium',
    climbMetres: 40,
  },
  {
    nameKey: 'sample.courses.score',
    codes: Object.keys(SAMPLE_SITES).map(Number),
    type: 'score',
    mode: 'score',
    timeLimitMinutes: 20,
    penaltyPointsPerMinute: 10,
  },
  { nameKey: 'sample.courses.star', codes: [38, 50, 48, 49, 32, 33], type: 'star', mode: 'star' },
  {
    nameKey: 'sample.courses.butterfly',
    codes: [33, 34, 43, 42, 41, 44, 43, 36, 46, 43, 35, 37, 38],
    type: 'butterfly',
    level: 'intermediate',
    difficulty: 'medium',
  },
];

export function createSampleDocument(
  createdAt: Date,
  generateId: IdGenerator,
  translator: Translator,
): MapDocument {
  const { widthMm, heightMm, pixelsPerMm, scaleDenominator } = SAMPLE_SHEET;
  const mapId = generateId();

  const createSiteControl = (kind: ControlKind, site: SampleSite): Control => {
    const position = { x: Math.round(site.x * pixelsPerMm), y: Math.round(site.y * pixelsPerMm) };
    const control = createControl({ id: generateId(), mapId, kind, ...position });
    const description = { ...control.description, ...site.description };
    return { ...control, description, points: site.points ?? null };
  };
  const start = createSiteControl('start', SAMPLE_START);
  const finish = createSiteControl('finish', SAMPLE_FINISH);
  const punches = createPresetPunches(mapId, generateId, translator);
  const controls = Object.entries(SAMPLE_SITES).map(([code, site], index) => ({
    ...createSiteControl('control', site),
    code: Number(code),
    punchId: punches[index]?.id ?? null,
  }));

  const controlIdsByCode = new Map(controls.map(({ code, id }) => [code, id]));
  const courses = SAMPLE_COURSES.map(({ nameKey, codes, ...fields }) =>
    createCourse({
      id: generateId(),
      mapId,
      name: translator.t(nameKey),
      controlIds: codes.flatMap((code) => controlIdsByCode.get(code) ?? []),
      startId: start.id,
      finishId: fields.mode === 'star' ? start.id : finish.id,
      ...fields,
    }),
  );

  const document = createMapDocument({
    id: mapId,
    name: translator.t('sample.name'),
    imageUri: 'sample-park.png',
    imageWidth: widthMm * pixelsPerMm,
    imageHeight: heightMm * pixelsPerMm,
    metresPerPixel: scaleDenominator / 1000 / pixelsPerMm,
    scaleDenominator,
    createdAt: createdAt.toISOString(),
    controls: [start, ...controls, finish],
    punches,
    courses,
  });
  // The image leaves these corners blank.
  const layout = { ...document.layout, descCellMm: 5.5, descPanelPos: { x: 160, y: 6 } };
  return { ...document, titlePos: { x: 6, y: 6 }, layout };
}
