import type { Catalogue } from '../en';

export const exercise: Catalogue['exercise'] = {};
