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
  draw: 'Dessiner une pince',
  editNamed: 'Modifier la pince %{name}',
  usedBy: {
    one: 'Utilisée par %{count} balise : %{controls}',
    other: 'Utilisée par %{count} balises : %{controls}',
  },
  unused: 'Non utilisée',
  library: {
    title: 'Bibliothèque de pinces',
    pickFor: 'Pour la balise %{name}',
    emptyTitle: 'Aucune pince',
    emptyMessage: 'Partez des motifs courants ou dessinez les pinces que vous possédez.',
    addPresets: 'Ajouter les pinces courantes',
  },
  editor: {
    newTitle: 'Nouvelle pince',
    editTitle: 'Modifier la pince',
    defaultName: 'Ma pince',
    pins: 'Picots',
    pin: 'Ligne %{row}, colonne %{column}',
    pinCount: { one: '%{count} picot', other: '%{count} picots' },
    noPins: 'Touchez la grille pour placer au moins un picot.',
    clear: 'Effacer',
    lookAlike: {
      one: 'Sur un carton, ce motif peut passer pour celui de la balise %{controls}.',
      other: 'Sur un carton, ce motif peut passer pour ceux des balises %{controls}.',
    },
    shared: {
      one: 'La balise %{controls} utilise cette pince. Toute modification s’applique à tous les parcours.',
      other:
        'Les balises %{controls} utilisent cette pince. Toute modification s’applique à tous les parcours.',
    },
    delete: 'Supprimer la pince',
    deleteTitle: 'Supprimer la pince « %{name} » ?',
    deleteUsed: {
      one: 'La balise %{controls} n’aura plus de pince.',
      other: 'Les balises %{controls} n’auront plus de pince.',
    },
    deleteUnused: 'Aucune balise ne l’utilise.',
    deleted: 'Pince supprimée',
  },
  help: {
    title: 'Conseils pour les pinces',
    tips: [
      {
        heading: 'Reproduisez vos vraies pinces',
        body: 'Poinçonnez un bout de papier, puis choisissez le même motif dans la bibliothèque ou dessinez-le. Le corrigé montre alors à quoi ressemble un carton juste.',
      },
      {
        heading: 'Une seule modification',
        body: 'Les pinces appartiennent à la carte mère. Une modification s’applique à toutes les balises et à tous les parcours qui utilisent la pince.',
      },
      {
        heading: 'Évitez les motifs semblables',
        body: 'Un carton peut être poinçonné de côté ou par l’envers : deux motifs identiques une fois tournés ou retournés se confondent. Les pinces courantes sont toutes différentes.',
      },
      {
        heading: 'Toutes les balises à la fois',
        body: '« Mon matériel », dans le menu de la carte, attribue une pince différente à chaque balise en un geste.',
      },
    ],
  },
};
