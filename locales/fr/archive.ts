import type { Catalogue } from '../en';

export const archive: Catalogue['archive'] = {};
