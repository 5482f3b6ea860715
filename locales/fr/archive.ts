import type { Catalogue } from '../en';

export const archive: Catalogue['archive'] = {
  progress: { export: 'Création du fichier…', import: 'Ouverture du fichier…' },
  shareCancelled: 'L’envoi a été annulé.',
  shareFailed: 'Le fichier n’a pas pu être envoyé. Réessayez.',
  problems: {
    title: 'Ce fichier n’est pas complet',
    recovered:
      'La carte « %{name} » était endommagée : le fichier contient sa dernière copie intacte. Vos dernières modifications peuvent manquer.',
    unreadable:
      'La carte « %{name} » ne s’ouvre pas sur cet appareil. Elle est incluse telle quelle.',
    missingImage:
      'La carte « %{name} » a perdu son image. Seuls ses balises et ses parcours sont inclus.',
    sendAnyway: 'Envoyer quand même',
  },
  conflict: {
    title: 'Carte déjà présente : « %{name} »',
    dates: 'Ici : modifiée le %{existingDate}.\nDans le fichier : modifiée le %{incomingDate}.',
    fileIsNewer: 'Le fichier contient la version la plus récente.',
    fileIsOlder: 'Le fichier contient une version plus ancienne.',
    sameVersion: 'Les deux ont été modifiées au même moment.',
    existingUnreadable: 'La carte de cet appareil ne peut pas être ouverte.',
    backupTitle: 'Certaines de ces cartes existent déjà',
    backupMessage: 'Votre choix vaut pour « %{name} » et pour toute autre carte déjà présente.',
    keepLater: 'Garder la plus récente',
    keepLaterDescription:
      'Une carte n’est remplacée que si la version du fichier est plus récente.',
    keepBoth: 'Garder les deux',
    keepBothDescription: 'La version du fichier est ajoutée comme copie.',
    replace: 'Remplacer',
    replaceDescription: 'La version de cet appareil va dans « Supprimées récemment ».',
    skip: 'Ignorer',
    skipDescription: 'Seules les cartes absentes de cet appareil sont ajoutées.',
  },
  result: {
    openedMap: '« %{name} » est dans vos cartes.',
    openedMaps: { one: '%{count} carte ajoutée', other: '%{count} cartes ajoutées' },
    nothingNew: 'Rien n’a été modifié : vous avez déjà toutes les cartes de ce fichier.',
    failureTitle: 'Impossible d’ouvrir ce fichier',
    failedMaps: {
      one: '%{count} carte n’a pas pu être ouverte.',
      other: '%{count} cartes n’ont pas pu être ouvertes.',
    },
    missingImage:
      'La carte « %{name} » est arrivée sans son image. Ouvrez-la et choisissez « Remplacer l’image ».',
  },
  errors: {
    truncated: 'Ce fichier est tronqué. Envoyez-le ou téléchargez-le à nouveau.',
    damaged: 'Ce fichier est endommagé. Envoyez-le ou téléchargez-le à nouveau.',
    unsupportedZip:
      'Ce fichier zip a un mot de passe ou une compression que Pinpunch ne sait pas lire.',
    noMaps: 'Ce fichier zip ne contient aucune carte Pinpunch.',
    notAnImage: 'L’image de « %{name} » n’est pas un fichier JPEG ou PNG.',
    tooManyPixels: 'L’image de « %{name} » est trop grande. La limite est de %{limit} mégapixels.',
    tooLarge:
      'Un fichier peut contenir jusqu’à %{limit} Go de cartes. Envoyez plutôt les cartes une par une.',
    imageTooLarge: 'Une image de ce fichier est trop volumineuse. La limite est de %{limit} Mo.',
    tooManyEntries: 'Ce zip contient trop de fichiers. La limite est de %{limit}.',
    nothingToBackUp: 'Il n’y a pas encore de carte à sauvegarder.',
  },
};
