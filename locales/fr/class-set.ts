import type { Catalogue } from '../en';

export const classSet: Catalogue['classSet'] = {};
