import type { Catalogue } from '../en';

export const kit: Catalogue['kit'] = {
  title: 'Mon matériel',
  summary: 'Libellés, codes et pinces de toutes les balises',
  emptyMessage:
    'Placez vos balises sur la carte mère, puis revenez les faire correspondre à votre matériel.',
  copy: 'Copier depuis une autre carte',
  copyHint: 'Codes, libellés et pinces',
  noSourceMaps: 'Aucune autre carte n’a encore de balises',
  copied: 'Matériel copié depuis %{name}',
  copiedInPart: 'Matériel copié sur %{count} des %{total} balises : %{name} n’en a pas d’autre',
  punches: 'Pinces',
  assignPunches: 'Donner une pince à chaque balise',
  assignPunchesHint: 'Les pinces déjà distinctes sont conservées',
  punchesAssigned: 'Chaque balise a sa propre pince',
  labels: 'Libellés',
  labelsNote: 'Le libellé est imprimé à la place du code.',
  label: 'Nommer de %{first} à %{last}',
  labelled: 'Libellés attribués',
  removeLabels: 'Retirer les libellés',
  labelsRemoved: 'Libellés retirés',
  codes: 'Codes',
  firstCode: 'Premier code',
  renumber: 'Renuméroter de %{first} à %{last}',
  renumbered: 'Les codes vont maintenant de %{first} à %{last}',
  unchanged: 'C’est déjà fait : rien à modifier',
  help: {
    title: 'Conseils pour le matériel',
    tips: [
      {
        heading: 'Reprenez les balises de votre sac',
        body: 'Si vos balises portent 1 à 20 ou A à Z, nommez-les de la même façon. Si elles portent des codes, renumérotez à partir du premier. L’ordre des codes actuels est conservé.',
      },
      {
        heading: 'Décrivez votre matériel une seule fois',
        body: '« Copier depuis une autre carte » reprend ses codes, ses libellés et ses pinces. Chaque code garde son libellé et sa pince. Les positions et les définitions ne changent pas.',
      },
      {
        heading: 'Des pinces en un geste',
        body: 'Chaque balise reçoit un motif différent des autres, même tourné ou retourné. C’est idéal pour des balises imprimées. Avec de vraies pinces, choisissez ou dessinez chacune sur sa balise.',
      },
      { heading: 'Rien n’est définitif', body: 'Chaque action de cet écran s’annule en une fois.' },
    ],
  },
};
