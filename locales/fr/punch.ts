import type { Catalogue } from '../en';

export const punch: Catalogue['punch'] = {
  numberedName: 'Pince %{number}',
  presets: {
    cross: 'Croix',
    plus: 'Plus',
    letterT: 'Lettre T',
    letterL: 'Lettre L',
    letterU: 'Lettre U',
    letterH: 'Lettre H',
    letterY: 'Lettre Y',
    letterZ: 'Lettre Z',
    ring: 'Anneau',
    diamond: 'Losange',
    corners: 'Quatre coins',
    wedge: 'Équerre',
    heart: 'Cœur',
    line: 'Ligne',
    block: 'Carré plein',
  },
};
