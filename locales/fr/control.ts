import type { Catalogue } from '../en';

export const control: Catalogue['control'] = { noCode: 'Sans code' };
