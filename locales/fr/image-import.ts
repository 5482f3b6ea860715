import type { Catalogue } from '../en';

export const imageImport: Catalogue['imageImport'] = {
  title: 'Nouvelle carte',
  preparing: 'Préparation de l’image…',
  mapName: 'Nom de la carte',
  mapNamePlaceholder: 'Par exemple, Parc du Moulin',
  continue: 'Continuer',
  fromPhotos: 'Choisir une photo',
  fromFiles: 'Choisir dans Fichiers',
  reduced:
    'Cette grande image a été réduite de %{originalSize} à %{size} pixels, ce qui reste net en A3.',
  crop: {
    preview: 'L’image de la carte à recadrer',
    rotate: 'Pivoter',
    trim: 'Rogner',
    reset: 'Réinitialiser',
    edges: { left: 'Gauche', top: 'Haut', right: 'Droite', bottom: 'Bas' },
  },
  permission: {
    title: 'Pas d’accès à vos photos',
    message:
      'L’accès à la photothèque a été refusé. Vous pouvez l’autoriser dans les réglages, ou ne transmettre qu’une seule image.',
    pickOne: 'Choisir une seule photo',
  },
  errors: {
    title: 'Ce fichier est inutilisable',
    notAnImage:
      'Ce n’est pas une image lisible par Pinpunch. Choisissez un JPEG, PNG, HEIC, WebP ou GIF.',
    pdf: 'C’est un PDF, pas une image. Exportez la page en JPEG ou en PNG, ou faites-en une capture d’écran.',
    undecodable:
      'L’image n’a pas pu être lue. Elle est peut-être endommagée ou dans un format inconnu de cet appareil, ou l’appareil est plein.',
    fileTooLarge: 'Le fichier dépasse %{max} Mo. Choisissez une copie plus légère.',
    tooManyPixels: 'L’image dépasse %{max} mégapixels. Choisissez une copie plus petite.',
    pickFailed: 'L’image n’a pas pu être ouverte. Réessayez.',
    saveFailed: 'La carte n’a pas pu être enregistrée. Réessayez.',
  },
  help: {
    title: 'Conseils pour l’import',
    tips: [
      {
        heading: 'Choisissez une image nette et à plat',
        body: 'Un scan, une carte exportée ou une vue aérienne conviennent le mieux. Pour photographier une carte papier, tenez le téléphone bien à la verticale de la feuille, sinon les distances seront fausses.',
      },
      {
        heading: 'Recadrez si besoin',
        body: 'Faites glisser les coins ou les côtés du cadre, ou touchez « Rogner » pour régler chaque bord. Gardez l’échelle graphique, qui facilite l’étape suivante.',
      },
      {
        heading: 'Mettez le nord en haut',
        body: 'Chaque appui sur « Pivoter » tourne l’image d’un quart de tour vers la droite.',
      },
      {
        heading: 'Votre original reste intact',
        body: 'Pinpunch garde sa propre copie, sans les données de localisation de la photo.',
      },
    ],
  },
};
