import type { Catalogue } from '../en';

export const calibration: Catalogue['calibration'] = {
  title: 'Étalonnage',
  canvas: 'Carte à étalonner',
  method: 'Méthode d’étalonnage',
  methods: { points: 'Deux points', scale: 'Échelle connue' },
  markFirst: 'Touchez une extrémité d’une distance connue : échelle graphique, terrain de sport…',
  markAgain: 'Carte déjà étalonnée. Pour recommencer, touchez une extrémité d’une distance connue.',
  markSecond: 'Touchez maintenant l’autre extrémité.',
  adjustPoints: 'Pour ajuster un point, faites-le glisser, ou zoomez et touchez le bon endroit.',
  pointsClose: 'A et B sont proches. Zoomez pour les placer avec précision, ou écartez-les.',
  pointsCoincide: 'A et B sont au même endroit. Éloignez l’un des deux.',
  pointsMissing: 'Marquez d’abord deux points sur la carte.',
  distance: 'Distance réelle de A à B',
  distanceHint: 'Mesurez-la sur place ou sur une carte en ligne.',
  mapScale: 'Échelle de la carte',
  mapScalePlaceholder: 'Par exemple, 5000',
  printedWidth: 'Largeur de cette image sur papier',
  printedWidthHint: 'Préremplie comme si l’image entière couvrait la feuille choisie ci-dessous.',
  groundSize: '%{width} × %{height} sur le terrain',
  groundSizeUnknown: 'Taille sur le terrain',
  groundSizePending: 'Pas encore connue',
  metresPerPixel: '%{value} m par pixel',
  print: 'Échelle et papier',
  printScale: 'Échelle d’impression',
  printScaleHint: 'Change la taille sur le papier, jamais la longueur des parcours.',
  skip: 'Passer',
  undone: 'Étalonnage annulé. Touchez « Rétablir » pour le retrouver.',
  help: {
    title: 'Conseils pour l’étalonnage',
    tips: [
      {
        heading: 'Pourquoi étalonner',
        body: 'L’étalonnage indique à Pinpunch la taille de la carte sur le terrain. Les longueurs, les durées et l’impression à l’échelle en dépendent.',
      },
      {
        heading: 'Deux points',
        body: 'Touchez les deux extrémités d’un élément mesurable : l’échelle graphique, une ligne droite de piste, le côté d’un terrain. Plus il est long, mieux c’est. Faites glisser un point pour l’ajuster sous la loupe.',
      },
      {
        heading: 'Échelle connue',
        body: 'Pour un scan ou une carte exportée, saisissez l’échelle qui y figure et choisissez sa feuille d’origine. Si l’image ne remplissait pas cette feuille, corrigez sa largeur sur papier.',
      },
      {
        heading: 'Vérifiez le résultat',
        body: 'La taille sur le terrain est-elle plausible ? Faites glisser la carte sous l’échelle graphique pour la comparer à un élément connu.',
      },
      {
        heading: 'Vous pouvez le faire plus tard',
        body: 'Si vous touchez « Passer », la carte s’imprime ajustée à la page, avec la mention « Sans échelle ». L’étalonnage reste accessible dans le menu de la carte.',
      },
    ],
  },
};
