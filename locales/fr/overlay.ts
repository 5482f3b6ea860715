import type { Catalogue } from '../en';

export const overlay: Catalogue['overlay'] = {};
