import type { Catalogue } from '../en';

export const page: Catalogue['page'] = {
  notToScale: 'Sans échelle',
  allControls: 'Toutes les balises',
  solution: 'Corrigé',
  north: 'N',
  colours: {
    red: 'rouge',
    orange: 'orange',
    yellow: 'jaune',
    green: 'vert',
    blue: 'bleu',
    purple: 'violet',
    pink: 'rose',
    brown: 'marron',
    black: 'noir',
    white: 'blanc',
  },
};
