import type { Catalogue } from '../en';

export const edition: Catalogue['edition'] = {};
