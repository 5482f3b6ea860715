import type { Catalogue } from '../en';

export const courseFile: Catalogue['courseFile'] = {};
