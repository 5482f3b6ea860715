import type { Catalogue } from '../en';

export const page: Catalogue['page'] = {};
