import type { Catalogue } from '../en';

export const register: Catalogue['register'] = {};
