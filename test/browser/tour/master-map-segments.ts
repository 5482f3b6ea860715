import { TOUR_POINTS } from './tour-map';

export async function tourControls(tour) {
  await tour.openTourMap();
  await tour.waitForControl('editor.controlList');
  await tour.recordCheckpoint('master map');
  await tour.openCheckpoint('editor.controlList');
  await tour.closeSheet();
  await tour.tapCanvas(TOUR_POINTS.control);
  await tour.waitForControl('control.pickPunch');
  await tour.recordCheckpoint('control detail');
  for (const column of ['d', 'f']) {
    const name = tour.t(`control.symbols.columns.${column}`);
    await tour.page.getByRole('button', { name }).tap();
    await tour.recordCheckpoint(`symbol picker ${column}`);
    await tour.closeSheet();
  }
  await tour.openCheckpoint('control.pickPunch');
  await tour.goBack();
  await tour.openCheckpoint('punch.editor.editTitle');
}

export async function tourTools(tour) {
  await tour.openTourMap();
  for (const kind of ['mask', 'puzzle']) {
    await tour.tapCanvas(TOUR_POINTS[kind]);
    await tour.recordCheckpoint(`selected ${kind}`);
    await tour.tapControl('editor.selection.edit');
    await tour.recordCheckpoint(`${kind} settings`);
    await tour.closeSheet();
    await tour.tapControl('editor.selection.deselect');
  }
  await tour.openCheckpoint('editor.tools.mask');
  await tour.tapControl('common.done');
  await tour.openCheckpoint('editor.tools.moreTitle');
  await tour.openCheckpoint('editor.tools.north');
  await tour.closeSheet();
  await tour.tapControl('editor.tools.text');
  await tour.tapCanvas(TOUR_POINTS.emptyGround);
  await tour.recordCheckpoint('text settings');
  for (const tool of ['title', 'descriptionPanel']) {
    await tour.closeSheet();
    await tour.openCheckpoint(`editor.tools.${tool}`);
  }
}

export async function tourMapMenu(tour) {
  const openMenuItem = async (item) => {
    await tour.tapLabel(tour.map.name);
    await tour.openCheckpoint(`course.mapMenu.${item}`);
  };
  await tour.openTourMap();
  await tour.tapLabel(tour.map.name);
  await tour.recordCheckpoint('map menu');
  await tour.closeSheet();
  for (const item of ['reprint', 'kit', 'controlTable', 'courseCheck']) {
    await openMenuItem(item);
    await tour.goBack();
  }
  await openMenuItem('lessonPack');
  for (const key of ['lessonPack.courses', 'lessonPack.cards']) {
    await tour.openCheckpoint(key);
    await tour.closeSheet();
  }
  await tour.goBack();
  await openMenuItem('postRegister');
  await tour.tapLabel('32');
  await tour.recordCheckpoint('post');
}
