import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CardSettings } from './export';
import type { PickedFile } from './files';

/** A null `courseId` means the master map. */
export type RouteParams = {
  Home: undefined;
  About: undefined;
  RecentlyDeleted: undefined;
  ImageImport: { file: PickedFile };
  CourseImport: { file: PickedFile; target: 'newMap' | 'openMap' };

  // These routes work on the map that is open in the document store.
  Editor: undefined;
  Calibration: undefined;
  PunchLibrary: { controlId: string | null };
  PunchEditor: { punchId: string | null; controlId: string | null };
  Layout: { courseId: string | null };
  AnswerCard: { courseId: string | null };
  Export: { courseId: string | null; card?: CardSettings };
  LessonPack: { courseIds: string[] | null };
  Reprint: undefined;
  ClassSet: undefined;
  Kit: undefined;
  Exercise: { courseId: string };
  ButterflyOrders: { courseId: string };
  CourseCheck: { courseId: string | null };
  ControlTable: undefined;
  PostRegister: undefined;
  NewEdition: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    // React Navigation types `useNavigation` through declaration merging, which needs an interface.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
