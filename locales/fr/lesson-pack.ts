import type { Catalogue } from '../en';

export const lessonPack: Catalogue['lessonPack'] = {};
