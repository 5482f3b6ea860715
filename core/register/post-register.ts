import { compareControlCodes } from '@/core/document/codes';
import { updateControl } from '@/core/edits/control-edits';
import { findShortTour } from '@/core/geometry/short-tour';
import type { Translator } from '@/locales/translator';
import type { Control, ControlKind, PostState } from '@/types/control';
import type { MapDocument } from '@/types/document';

export type PostListKind = 'walkingOrder' | 'byCode' | 'problems';

const KIND_ORDER: ControlKind[] = ['start', 'control', 'finish'];

/** A crossing point is part of a route, but has no post on the ground. */
export function listPosts(controls: readonly Control[]): Control[] {
  return controls.filter(({ kind }) => kind !== 'crossing');
}

/** A short closed tour from the first start. Posts that are out of use need checking too. */
export function sortPostsForWalking(posts: readonly Control[]): Control[] {
  const start = posts.find(({ kind }) => kind === 'start') ?? null;
  const otherPosts = posts.filter((post) => post !== start);
  const tour = findShortTour(start, otherPosts, start);
  // Both directions are equally long, so take the one that reaches the finish later.
  const finishIndex = tour.findIndex(({ kind }) => kind === 'finish');
  const isFinishEarly = finishIndex >= 0 && finishIndex < tour.length / 2;
  return [...new Set(isFinishEarly ? [...tour].reverse() : tour)];
}

export function sortPostsByCode(posts: readonly Control[]): Control[] {
  return [...posts].sort(
    (a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || compareControlCodes(a, b),
  );
}

/** Compares calendar days in the device's time zone. */
export function wasCheckedOn({ lastCheckedAt }: Control, date: Date): boolean {
  return lastCheckedAt !== null && new Date(lastCheckedAt).toDateString() === date.toDateString();
}

/** The index of the post at which a round that was interrupted on `date` continues. */
export function findResumeIndex(posts: readonly Control[], date: Date): number {
  const isChecked = posts.map((post) => wasCheckedOn(post, date));
  return isChecked.includes(false) ? Math.max(0, isChecked.lastIndexOf(true)) : 0;
}

export function describeLastCheck(
  post: Control,
  today: Date,
  { t, formatDate }: Translator,
): string {
  if (post.lastCheckedAt === null) return t('register.neverChecked');
  if (wasCheckedOn(post, today)) return t('register.checkedToday');
  return t('register.checkedOn', { date: formatDate(new Date(post.lastCheckedAt)) });
}

/** Also sets `lastCheckedAt` to `date`. */
export function setPostState(
  document: MapDocument,
  controlId: string,
  postState: PostState,
  date: Date,
): MapDocument {
  return updateControl(document, controlId, { postState, lastCheckedAt: date.toISOString() });
}
