import type { Catalogue } from '../en';

export const trash: Catalogue['trash'] = {};
