import { getCardContent } from '@/core/card/card-content';
import { resolveCourse } from '@/core/course/resolve-course';
import { listCourseOverlays } from '@/core/document/queries';
import { omitKeys } from '@/core/immutable';
import { createDependencyCache, memoizeByIdentity } from '@/core/memoize';
import { buildCourseScenes } from '@/core/page/course-scenes';
import { paintScene } from '@/core/scene/svg-painter';
import { createTranslator, type Translator } from '@/locales/translator';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';

/** Checking the posts changes these on every control, and no page shows them. */
const UNPRINTED_FIELDS = ['postState', 'postNote', 'lastCheckedAt'];

const getCachedInputHash = createDependencyCache<string>();
const getCachedPageHash = createDependencyCache<string>();

/** Hashed pages are always in English. Created on first use, to keep it out of the app's start. */
let translator: Translator | undefined;

/** Yields after each course, and returns `inputHash:pageHash` by course id. */
export function* hashCourses(document: MapDocument, courses: readonly Course[]) {
  const hashes: Record<string, string> = {};
  for (const course of courses) {
    const inputHash = hashPageInputs(document, course);
    hashes[course.id] = `${inputHash}:${getPageHash(document, course, inputHash)}`;
    yield;
  }
  return hashes;
}

/** Yields after each course. A course that was never exported is not outdated. */
export function* findOutdatedCourseIds(document: MapDocument) {
  const outdatedIds: string[] = [];
  for (const course of listExportedCourses(document)) {
    if (isCourseOutdated(document, course)) outdatedIds.push(course.id);
    yield;
  }
  return outdatedIds;
}

export function listExportedCourses({ courses, exportedPageHashes }: MapDocument): Course[] {
  return courses.filter(({ id }) => Object.hasOwn(exportedPageHashes, id));
}

/**
 * Both hashes must differ. The page hash alone would change with a release that draws differently,
 * and the input hash alone with an edit that no page shows.
 */
function isCourseOutdated(document: MapDocument, course: Course): boolean {
  const [exportedInputHash, exportedPageHash] =
    document.exportedPageHashes[course.id]?.split(':') ?? [];
  const inputHash = hashPageInputs(document, course);
  if (inputHash === exportedInputHash) return false;
  return getPageHash(document, course, inputHash) !== exportedPageHash;
}

/** Draws the pages again only when `inputHash` has changed. */
function getPageHash(document: MapDocument, course: Course, inputHash: string): string {
  return getCachedPageHash(course, [inputHash], () => hashText(serialisePages(document, course)));
}

const hashEntity = memoizeByIdentity((entity: object) =>
  hashText(JSON.stringify(omitKeys(entity, UNPRINTED_FIELDS))),
);

/** Every field of the document that can reach the pages of any course. */
const hashSharedFields = memoizeByIdentity((document: MapDocument) => {
  const { controls, punches, courses, overlays, ...mapFields } = document;
  const { id, createdAt, updatedAt, locked, courseSets, exportedPageHashes, ...printedFields } =
    mapFields;
  return hashText(JSON.stringify(printedFields));
});

function hashPageInputs(document: MapDocument, course: Course): string {
  const resolved = resolveCourse(document, course.id);
  const sharedHash = hashSharedFields(document);
  return getCachedInputHash(resolved, [sharedHash, document.overlays], () => {
    const entities = [
      course,
      ...resolved.route,
      ...resolved.visits.flatMap((visit) => visit.punch ?? []),
      ...listCourseOverlays(document, course.id),
    ];
    return hashText(sharedHash + entities.map(hashEntity).join(''));
  });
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
