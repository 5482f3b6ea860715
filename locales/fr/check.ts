import type { Catalogue } from '../en';

export const check: Catalogue['check'] = {};
