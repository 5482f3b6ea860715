import type { Catalogue } from '../en';

export const storage: Catalogue['storage'] = {};
