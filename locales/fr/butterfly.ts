import type { Catalogue } from '../en';

export const butterfly: Catalogue['butterfly'] = {};
