import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { act, configure, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppRoot } from '@/app/app-root';
import { HomeScreen } from '@/app/home';
import { getImagePath, getMapFilePath } from '@/services/library/paths';
import * as appStoresModule from '@/store/app-stores';

import { createTestServices } from './test-services';

const PHONE_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Page layout runs in slices, which can exceed the default 1 s timeout on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

/** Writes `document` and a stub image into the library's directory. */
export async function storeMap({ files }, document) {
  await files.writeText(getMapFilePath(document.id), JSON.stringify(document));
  await files.writeBytes(getImagePath(document), Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));
}

/**
 * Launches the whole app. With a `document`, it opens that map in the editor, on `courseId` if
 * given. `route` is then pushed, so going back leads where it does for a user.
 */
export async function renderApp({
  route = null,
  params = undefined,
  document = null,
  courseId = null,
  services = createTestServices(),
} = {}) {
  Dimensions.set({ window: PHONE_METRICS, screen: PHONE_METRICS });
  if (document) await storeMap(services, document);

  const createStoresSpy = jest.spyOn(appStoresModule, 'createAppStores');
  await renderAsync(<AppRoot services={services} SheetTextInput={BottomSheetTextInput} />);
  const stores = createStoresSpy.mock.results.at(-1).value;
  createStoresSpy.mockRestore();

  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
  const openRoute = (name, routeParams) => act(async () => navigation.navigate(name, routeParams));
  if (document) {
    await act(async () => {
      await stores.libraryStore.getState().openMap(document.id);
      stores.editorStore.getState().showCourse(courseId);
    });
    await openRoute('Editor');
  }
  if (route) await openRoute(route, params);

  return {
    services,
    stores,
    openRoute,
    applyEdit: (edit) => act(async () => stores.documentStore.getState().applyEdit(edit)),
    undoLastEdit: () => act(async () => stores.documentStore.getState().undoLastEdit()),
    getUndoStepCount: () => stores.documentStore.getState().history.past.length,
    getDocument: () => stores.documentStore.getState().history?.present,
    getRoute: () => navigation.getState().routes.at(-1),
  };
}
