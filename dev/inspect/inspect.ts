import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { addGeneratedSet } from '@/core/class-set/add-generated-set';
import { generateClassSet } from '@/core/class-set/generate-class-set';
import {
  DEFAULT_REQUEST,
  MAX_CONTROLS_PER_COURSE,
  MAX_COURSE_COUNT,
  MIN_CONTROLS_PER_COURSE,
  MIN_COURSE_COUNT,
} from '@/core/class-set/request';
import { buildIofXml, getIofExportWarnings } from '@/core/formats/iof-export';
import { buildCourseScenes } from '@/core/page/course-scenes';
import { buildPrintHtml, type PrintImage } from '@/core/scene/print-html';
import type { Translator } from '@/locales/translator';
import type { ClassSetRequest } from '@/types/class-set';

import { openFile, type OpenedMap } from './open-file';
import { buildReport } from './report';

const USAGE =
  'Usage: npm run -s inspect -- FILE [--html COURSE | --iof] [--class-set COURSES,CONTROLS,SEED]';

interface InspectOutput {
  text: string;
  /** For standard error. */
  warnings?: string[];
}

export async function runInspect(args: string[], translator: Translator): Promise<InspectOutput> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      html: { type: 'string' },
      iof: { type: 'boolean' },
      'class-set': { type: 'string' },
    },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1 || (values.iof && values.html !== undefined))
    throw new Error(USAGE);
  const request =
    values['class-set'] === undefined ? null : parseClassSetOption(values['class-set']);

  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  const openedMaps = await openFile(resolve(process.env.INIT_CWD ?? '', path), translator);
  const maps = openedMaps.map((map) => (request ? addClassSet(map, request, translator) : map));
  if (values.html !== undefined) return { text: buildCourseHtml(maps, values.html, translator) };
  if (!values.iof) return { text: JSON.stringify(buildReport(maps, translator), null, 2) };

  const [map] = maps;
  if (!map || maps.length > 1)
    throw new Error(`--iof requires one map, but the file has ${maps.length}`);
  return {
    text: buildIofXml(map.document),
    warnings: getIofExportWarnings(map.document, translator),
  };
}

function parseClassSetOption(text: string): ClassSetRequest {
  const [, courseCount = 0, controlsPerCourse = 0, seed = 0] =
    /^(\d+), *(\d+), *(-?\d+)$/.exec(text)?.map(Number) ?? [];
  if (
    courseCount < MIN_COURSE_COUNT ||
    courseCount > MAX_COURSE_COUNT ||
    controlsPerCourse < MIN_CONTROLS_PER_COURSE ||
    controlsPerCourse > MAX_CONTROLS_PER_COURSE
  ) {
    throw new Error(
      `--class-set "${text}" must be COURSES (${MIN_COURSE_COUNT} to ${MAX_COURSE_COUNT}), ` +
        `CONTROLS (${MIN_CONTROLS_PER_COURSE} to ${MAX_CONTROLS_PER_COURSE}) and an integer SEED`,
    );
  }
  return { ...DEFAULT_REQUEST, courseCount, controlsPerCourse, seed };
}

function addClassSet(map: OpenedMap, request: ClassSetRequest, translator: Translator): OpenedMap {
  const generatedSet = generateClassSet(map.document, request);
  const violations = generatedSet.violations.map(({ kind, count }) =>
    translator.t(`classSet.violations.${kind}`, { count }),
  );
  return {
    ...map,
    document: addGeneratedSet(map.document, generatedSet, { generateId: randomUUID, translator }),
    warnings: [...map.warnings, ...violations],
  };
}

function buildCourseHtml(maps: OpenedMap[], courseName: string, translator: Translator): string {
  const entries = maps.flatMap((map) => map.document.courses.map((course) => ({ ...map, course })));
  const entry = entries.find(({ course }) => course.name === courseName);
  if (!entry) {
    const names = entries.map(({ course }) => `"${course.name}"`).join(', ');
    throw new Error(`No course is named "${courseName}". Courses in the file: ${names || 'none'}`);
  }
  const { document, imageBytes, course } = entry;
  const image: PrintImage | null = imageBytes && {
    width: document.imageWidth,
    height: document.imageHeight,
    mimeType: /\.png$/i.test(document.imageUri) ? 'image/png' : 'image/jpeg',
    base64: imageBytes.toString('base64'),
  };
  const scenes = buildCourseScenes(document, course.id, { translator, date: new Date() });
  return buildPrintHtml(scenes, image, course.name);
}
