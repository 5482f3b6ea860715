import type { Catalogue } from '../en';

export const calibration: Catalogue['calibration'] = {};
