import type { Catalogue } from '../en';

export const edition: Catalogue['edition'] = {
  title: 'Nouvelle édition',
  steps: { image: 'Choisir l’image', match: 'Caler deux points', review: 'Vérifier le résultat' },
  choose: {
    title: 'Choisissez la nouvelle image',
    message: 'Vos balises, vos parcours et l’étalonnage y seront reportés.',
  },
  otherImage: 'Choisir une autre image',
  cropImage: 'Recadrer ou changer l’image',
  keepPositions: 'Même cadrage',
  match: {
    sourceImage: 'Image actuelle',
    sourceControls: 'Balises',
    targetImage: 'Nouvelle image',
    mapImage: 'Image de la carte',
    activePoint: 'Point à marquer',
    point: '%{letter}',
    check: '%{letter} (test)',
    controlToMatch: 'Balise à caler',
    tapLandmark: 'Sur l’image actuelle, touchez un repère net, visible sur les deux images.',
    tapFurtherLandmark: 'Sur l’image actuelle, touchez un autre repère, le plus loin possible.',
    tapSameLandmark: 'Touchez maintenant le repère %{letter} sur la nouvelle image.',
    tapControl: 'Choisissez une balise dont vous connaissez la position.',
    tapControlPosition: 'Sur l’image, touchez l’emplacement de « %{name} ».',
    adjust: 'Ajustez %{letter} en le faisant glisser, puis choisissez le point suivant ci-dessous.',
    matched: 'Calage terminé. Zoomez pour ajuster A et B, ou marquez C pour le vérifier.',
    pixels: '%{value} px',
    checkPassed: 'Le calage est bon : C est à %{error} de la position prévue.',
    checkFailed: 'C est à %{error} de la position prévue. Vérifiez les trois points.',
  },
  review: {
    preview: 'La carte mère sur la nouvelle image',
    matched: 'Tout est reporté sur la nouvelle image',
    kept: 'Tout garde sa position',
    turned: 'Rotation de %{degrees}°',
    outside: {
      one: 'Une balise est hors de la nouvelle image : %{names}.',
      other: '%{count} balises sont hors de la nouvelle image : %{names}.',
    },
    calibrationLost:
      'La nouvelle image n’a pas les mêmes proportions : il faudra étalonner la carte à nouveau.',
    apply: 'Remplacer l’image',
  },
  replaced: 'La carte utilise maintenant la nouvelle image.',
  replaceFailed: 'L’image n’a pas pu être remplacée. La carte est inchangée.',
  help: {
    title: 'Conseils pour une nouvelle édition',
    tips: [
      {
        heading: 'Choisissez de bons repères',
        body: 'Prenez deux éléments nets et inchangés, près de coins opposés : un angle de bâtiment, une jonction de chemins. Zoomez, puis touchez ou faites glisser pour les placer avec précision.',
      },
      {
        heading: 'Vérifiez avec un troisième point',
        body: 'Choisissez « C (test) » et marquez un repère de plus sur les deux images. Un grand écart signale un point mal placé ou une image déformée.',
      },
      {
        heading: 'Si l’ancienne image a disparu',
        body: 'Le calage se fait alors sur deux de vos balises : touchez leur emplacement sur la nouvelle image.',
      },
      {
        heading: 'Le même cadrage qu’avant',
        body: 'Si la nouvelle image montre exactement la même zone, « Même cadrage » garde les positions sans calage.',
      },
      {
        heading: 'Vous pouvez revenir en arrière',
        body: 'Une seule annulation dans l’éditeur rétablit l’ancienne image et toutes les positions. L’ancienne édition reste aussi 30 jours dans « Supprimées récemment ».',
      },
    ],
  },
};
