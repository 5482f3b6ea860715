import type { Catalogue } from '../en';

export const page: Catalogue['page'] = {
  notToScale: 'Sans échelle',
  timeLimit: 'Temps limite %{value} min',
  allControls: 'Toutes les balises',
  approximate: 'env. %{value}',
  solution: 'Corrigé',
  north: 'N',
};
