import type { Catalogue } from '../en';
import { common } from './common';
import { about } from './about';
import { imageImport } from './image-import';
import { calibration } from './calibration';
import { edition } from './edition';
import { home } from './home';
import { storage } from './storage';
import { trash } from './trash';
import { archive } from './archive';
import { register } from './register';
import { sample } from './sample';
import { page } from './page';
import { exercise } from './exercise';
import { card } from './card';
import { exporting } from './exporting';
import { lessonPack } from './lesson-pack';
import { editor } from './editor';
import { overlay } from './overlay';
import { descriptions } from './descriptions';
import { control } from './control';
import { punch } from './punch';
import { kit } from './kit';
import { check } from './check';
import { course } from './course';
import { layout } from './layout';
import { butterfly } from './butterfly';
import { courseFile } from './course-file';
import { classSet } from './class-set';

export const fr: Catalogue = {
  common,
  about,
  imageImport,
  calibration,
  edition,
  home,
  storage,
  trash,
  archive,
  register,
  sample,
  page,
  exercise,
  card,
  exporting,
  lessonPack,
  editor,
  overlay,
  descriptions,
  control,
  punch,
  kit,
  check,
  course,
  layout,
  butterfly,
  courseFile,
  classSet,
};
