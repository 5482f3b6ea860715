import { catchDownload, expect } from '@/test/support/browser';

import { TOUR_POINTS } from './tour-map';

async function openCourse(tour) {
  await tour.openTourMap();
  await tour.tapLabel(tour.map.courses[0].name, 'tab');
}

function openCourseMenu(tour) {
  return tour.tapLabel(tour.map.courses[0].name);
}

export async function tourCourseEditor(tour) {
  await openCourse(tour);
  await tour.recordStop('course');
  await tour.tapCanvas(TOUR_POINTS.leg);
  await tour.recordStop('selected leg');
  await tour.tapControl('editor.selection.deselect');
  await tour.openStop('course.list.title');
  await tour.openStop('course.list.addFromList');
  await tour.closeSheet();
  await tour.tapLabel('32');
  await tour.recordStop('selected visit');
  await tour.closeSheet();
  await tour.openStop('course.settings.title');
  await tour.closeSheet();
  await openCourseMenu(tour);
  await tour.recordStop('course menu');
  await tour.openStop('course.menu.butterflyOrders');
}

export async function tourCoursePages(tour) {
  await openCourse(tour);
  await openCourseMenu(tour);
  await tour.openStop('course.menu.layout');
  for (const section of ['title', 'descriptions', 'page']) {
    await tour.openStop(`layout.sections.${section}`, 'radio');
  }
  await tour.goBack();
  await openCourseMenu(tour);
  await tour.openStop('course.menu.answerCard');
  await tour.goBack();
  await tour.openStop('course.toolbar.export');
  await catchDownload(tour.page, () => tour.tapLabel(tour.t('exporting.share', { format: 'PDF' })));
}

export async function tourExercises(tour) {
  await openCourse(tour);
  await openCourseMenu(tour);
  await tour.openStop('course.menu.exercise');
  for (const kind of ['windows', 'puzzle', 'line']) {
    await tour.openStop(`exercise.kinds.${kind}.name`, 'radio');
  }
  await tour.openStop('exercise.route.draw');
}

export async function tourClassSet(tour) {
  const setName = tour.map.courseSets[0].name;
  await tour.openTourMap();
  // The first tap expands the set, and the second opens its menu.
  await tour.tapLabel(setName, 'tab');
  await tour.recordStop('expanded set');
  await tour.tapLabel(setName, 'tab');
  await tour.recordStop('set menu');
  await tour.closeSheet();
  await tour.openStop('course.newCourse');
  await tour.tapControl('course.classSet');
  const firstCourse = tour.page.getByRole('button', { name: /^A1, / });
  await expect(firstCourse).toBeVisible({ timeout: 60_000 });
  await tour.recordStop('class set');
  await firstCourse.tap();
  await tour.recordStop('class set course');
  await tour.closeSheet();
  await tour.openStop('classSet.options');
}
