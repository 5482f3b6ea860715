import type { Catalogue } from '../en';

export const punch: Catalogue['punch'] = {};
