import type { Catalogue } from '../en';

export const sample: Catalogue['sample'] = {
  name: 'Parc des Saules',
  courses: { short: 'Court', long: 'Long', score: 'Score', star: 'Étoile', butterfly: 'Papillon' },
};
