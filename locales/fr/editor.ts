import type { Catalogue } from '../en';

export const editor: Catalogue['editor'] = {};
