import { getCardContent } from '@/core/card/card-content';
import { resolveCourse } from '@/core/course/resolve-course';
import { buildCourseScenes } from '@/core/page/course-scenes';
import { paintScene } from '@/core/scene/svg-painter';
import { createTranslator, type Translator } from '@/locales/translator';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';

const hashCache = new WeakMap<Course, { inputs: unknown[]; hash: string }>();

/** Hashed pages are always in English. Created on first use, to keep it out of the app's start. */
let translator: Translator | undefined;

/** Yields after each course, and returns the hashes by course id. */
export function* hashCourses(document: MapDocument, courses: readonly Course[]) {
  const hashes: Record<string, string> = {};
  for (const course of courses) {
    hashes[course.id] = getCourseHash(document, course);
    yield;
  }
  return hashes;
}

/** Yields after each course. A course that was never exported is not outdated. */
export function* findOutdatedCourseIds(document: MapDocument) {
  const courses = listExportedCourses(document);
  const hashes = yield* hashCourses(document, courses);
  return courses.map(({ id }) => id).filter((id) => hashes[id] !== document.exportedPageHashes[id]);
}

export function listExportedCourses({ courses, exportedPageHashes }: MapDocument): Course[] {
  return courses.filter(({ id }) => Object.hasOwn(exportedPageHashes, id));
}

/** Draws the pages again only when one of their inputs has a new identity. */
function getCourseHash(document: MapDocument, course: Course): string {
  const inputs = listPageInputs(document, course);
  const cached = hashCache.get(course);
  const isCurrent =
    cached?.inputs.length === inputs.length &&
    inputs.every((input, index) => input === cached.inputs[index]);
  if (isCurrent) return cached.hash;
  const hash = hashText(serialisePages(document, course));
  hashCache.set(course, { inputs, hash });
  return hash;
}

/** The course's own entities, and every other field of the document that can reach a page. */
function listPageInputs(document: MapDocument, course: Course): unknown[] {
  const { controls, punches, courses, overlays, updatedAt, exportedPageHashes, ...sharedFields } =
    document;
  const { route, visits } = resolveCourse(document, course.id);
  return [
    ...Object.values(sharedFields),
    ...route,
    ...visits.map((visit) => visit.punch),
    ...overlays.filter(({ courseId }) => courseId === null || courseId === course.id),
  ];
}

/** The undated map pages and the answer key's content, from which every card is derived. */
function serialisePages(document: MapDocument, course: Course): string {
  translator ??= createTranslator('en');
  const mapPages = buildCourseScenes(document, course.id, { translator, date: null });
  return [
    document.imageUri,
    course.hideCodes,
    JSON.stringify(getCardContent(document, course.id, true, translator)),
    ...mapPages.map((page) => paintScene(page, 'page')),
  ].join('\n');
}

/** Two 32-bit multiplicative hashes. They detect changes and have no security purpose. */
function hashText(text: string): string {
  let first = 0x811c9dc5;
  let second = 0x9e3779b9;
  for (let index = 0; index < text.length; index++) {
    const charCode = text.charCodeAt(index);
    first = Math.imul(first ^ charCode, 0x01000193);
    second = Math.imul(second ^ charCode, 0x5bd1e995);
  }
  return [first, second].map((hash) => (hash >>> 0).toString(16).padStart(8, '0')).join('');
}
