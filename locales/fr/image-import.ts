import type { Catalogue } from '../en';

export const imageImport: Catalogue['imageImport'] = {};
