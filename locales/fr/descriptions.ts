import type { Catalogue } from '../en';

export const descriptions: Catalogue['descriptions'] = {};
