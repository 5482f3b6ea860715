import type { Catalogue } from '../en';

export const exporting: Catalogue['exporting'] = {};
