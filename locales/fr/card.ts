import type { Catalogue } from '../en';

export const card: Catalogue['card'] = {};
