import { TOUR_POINTS } from './tour-map';

export async function tourControls(tour) {
  await tour.openTourMap();
  await tour.waitForControl('editor.controlList');
  await tour.recordStop('master map');
  await tour.openStop('editor.controlList');
  await tour.closeSheet();
  await tour.tapCanvas(TOUR_POINTS.control);
  await tour.waitForControl('control.pickPunch');
  await tour.recordStop('control detail');
  for (const column of ['d', 'f']) {
    const name = tour.t(`control.symbols.columns.${column}`);
    await tour.page.getByRole('button', { name }).tap();
    await tour.recordStop(`symbol picker ${column}`);
    await tour.closeSheet();
  }
  await tour.openStop('control.pickPunch');
  await tour.goBack();
  await tour.openStop('punch.editor.editTitle');
}

export async function tourTools(tour) {
  await tour.openTourMap();
  for (const kind of ['mask', 'puzzle']) {
    await tour.tapCanvas(TOUR_POINTS[kind]);
    await tour.recordStop(`selected ${kind}`);
    await tour.tapControl('editor.selection.edit');
    await tour.recordStop(`${kind} settings`);
    await tour.closeSheet();
    await tour.tapControl('editor.selection.deselect');
  }
  await tour.openStop('editor.tools.mask');
  await tour.tapControl('common.done');
  await tour.openStop('editor.tools.moreTitle');
  await tour.openStop('editor.tools.north');
  await tour.closeSheet();
  await tour.tapControl('editor.tools.text');
  await tour.tapCanvas(TOUR_POINTS.emptyGround);
  await tour.recordStop('text settings');
  for (const tool of ['title', 'descriptionPanel']) {
    await tour.closeSheet();
    await tour.openStop(`editor.tools.${tool}`);
  }
}

export async function tourMapMenu(tour) {
  const openMenuItem = async (item) => {
    await tour.tapLabel(tour.map.name);
    await tour.openStop(`course.mapMenu.${item}`);
  };
  await tour.openTourMap();
  await tour.tapLabel(tour.map.name);
  await tour.recordStop('map menu');
  await tour.closeSheet();
  for (const item of ['reprint', 'kit', 'controlTable', 'courseCheck']) {
    await openMenuItem(item);
    await tour.goBack();
  }
  await openMenuItem('lessonPack');
  for (const key of ['lessonPack.courses', 'lessonPack.cards']) {
    await tour.openStop(key);
    await tour.closeSheet();
  }
  await tour.goBack();
  await openMenuItem('postRegister');
  await tour.tapLabel('32');
  await tour.recordStop('post');
}
