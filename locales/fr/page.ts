import type { Catalogue } from '../en';

export const page: Catalogue['page'] = {
  notToScale: 'Sans échelle',
  timeLimit: 'Temps limite %{value} min',
  solution: 'Corrigé',
  north: 'N',
};
