import { tourClassSet, tourCourseEditor, tourCoursePages, tourExercises } from './course-segments';
import {
  tourCourseImport,
  tourFirstLaunch,
  tourHome,
  tourMapUpdates,
  tourNewMap,
} from './library-segments';
import { tourControls, tourMapMenu, tourTools } from './master-map-segments';
import { tourErrorStates } from './error-segments';

/** Together they reach every screen, sheet and wizard step. Each starts from an empty app. */
export const TOUR_SEGMENTS = {
  'first launch': tourFirstLaunch,
  'map list': tourHome,
  'new map': tourNewMap,
  'course import': tourCourseImport,
  'map updates': tourMapUpdates,
  'controls and punches': tourControls,
  'editor tools': tourTools,
  'map menu': tourMapMenu,
  'course editor': tourCourseEditor,
  'course pages': tourCoursePages,
  exercises: tourExercises,
  'class set': tourClassSet,
  problems: tourErrorStates,
};
