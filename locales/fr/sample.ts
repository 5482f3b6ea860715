import type { Catalogue } from '../en';

export const sample: Catalogue['sample'] = {};
