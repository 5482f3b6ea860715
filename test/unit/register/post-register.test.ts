import { resolveCourse } from '@/core/course/resolve-course';
import { findControl } from '@/core/document/queries';
import { buildMapPage } from '@/core/page/map-page';
import {
  findResumeIndex,
  listPosts,
  setPostState,
  sortPostsByCode,
  sortPostsForWalking,
  wasCheckedOn,
} from '@/core/register/post-register';
import { createTranslator } from '@/locales/translator';
import { buildControl, buildDocumentWithCourse } from '@/test/fixtures/documents';

const TODAY = new Date(2027, 2, 15, 10);
const listIds = (posts) => posts.map(({ id }) => id);

describe('a control that is out of use', () => {
  const original = buildDocumentWithCourse();
  const document = setPostState(original, 'B', 'outOfUse', TODAY);
  const pageOptions = { translator: createTranslator('en'), date: null };

  test('drops out of the numbers', () => {
    const { visits } = resolveCourse(document, 'Blue');
    expect(visits).toMatchObject([
      { number: 1, code: '31' },
      { number: 2, code: '33' },
    ]);
  });

  test('drops out of the lengths', () => {
    const { legs } = resolveCourse(document, 'Blue');
    expect(legs.map(({ lengthMetres }) => lengthMetres)).toEqual([300, 500, 200]);
  });

  test('drops out of the page', () => {
    const { regions } = buildMapPage(document, 'Blue', pageOptions);
    expect(regions.controls.map(({ controlId }) => controlId).sort()).toEqual(['A', 'C', 'F', 'S']);
  });

  test('returns to its position when restored', () => {
    const restored = setPostState(document, 'B', 'inPlace', TODAY);
    expect(buildMapPage(restored, 'Blue', pageOptions).scene).toEqual(
      buildMapPage(original, 'Blue', pageOptions).scene,
    );
  });
});

test('a control that needs repair stays in its courses', () => {
  const document = setPostState(buildDocumentWithCourse(), 'B', 'needsRepair', TODAY);
  expect(resolveCourse(document, 'Blue').visits).toHaveLength(3);
});

test('setting a state counts as a check until the end of that day', () => {
  const post = findControl(setPostState(buildDocumentWithCourse(), 'B', 'needsRepair', TODAY), 'B');
  expect(wasCheckedOn(post, new Date(2027, 2, 15, 23, 59))).toBe(true);
  expect(wasCheckedOn(post, new Date(2027, 2, 16, 0, 1))).toBe(false);
});

describe('the list of posts', () => {
  const posts = listPosts([
    buildControl('far', 300, 300, { code: 31 }),
    buildControl('gate', 50, 0, { kind: 'crossing' }),
    buildControl('finish', 0, 200, { kind: 'finish' }),
    buildControl('near', 100, 0, { code: 33, postState: 'outOfUse' }),
    buildControl('start', 0, 0, { kind: 'start' }),
    buildControl('corner', 300, 0, { code: 32 }),
  ]);

  test('in walking order is one round from the start, without crossing points', () => {
    expect(listIds(sortPostsForWalking(posts))).toEqual([
      'start',
      'near',
      'corner',
      'far',
      'finish',
    ]);
  });

  test('in walking order ends at a finish that is beside the start', () => {
    const movedPosts = posts.map((post) => (post.kind === 'finish' ? { ...post, y: 10 } : post));
    expect(sortPostsForWalking(movedPosts).at(-1).id).toBe('finish');
  });

  test.each([
    [0, 0],
    [3, 2],
    [5, 0],
  ])('with %i posts checked today resumes at index %i', (checkedCount, expectedIndex) => {
    const walkedPosts = posts.map((post, index) =>
      index < checkedCount ? { ...post, lastCheckedAt: TODAY.toISOString() } : post,
    );
    expect(findResumeIndex(walkedPosts, TODAY)).toBe(expectedIndex);
  });

  test('by code lies between the start and the finish', () => {
    expect(listIds(sortPostsByCode(posts))).toEqual(['start', 'far', 'corner', 'near', 'finish']);
  });
});
