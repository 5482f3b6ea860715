import type { Catalogue } from '../en';

export const storage: Catalogue['storage'] = {
  errors: {
    emptyFile: 'Ce fichier est vide.',
    notMapFile: 'Ce fichier n’est pas une carte Pinpunch.',
    leadingText:
      'Ce fichier de carte contient du texte avant sa première « { ». Supprimez-le et réessayez.',
    truncated: 'Ce fichier de carte est tronqué ou endommagé : ce n’est pas du JSON valide.',
    missingField: 'Ce fichier de carte est endommagé : il manque « %{field} ».',
    invalidField: 'Ce fichier de carte est endommagé : « %{field} » ne peut pas valoir %{value}.',
    duplicateId:
      'Ce fichier de carte est endommagé : deux éléments ont le même identifiant, « %{id} ».',
    newerVersion:
      'Cette carte vient d’une version plus récente de Pinpunch (fichier en version %{version}). Mettez l’application à jour pour l’ouvrir.',
    mapFileTooLarge:
      'Ce fichier de carte est trop volumineux. La limite est de %{limit} Mo, sans compter l’image.',
    nestedTooDeeply:
      'Ce fichier de carte a trop de niveaux d’imbrication. La limite est de %{limit}.',
    unsavable: 'Cette modification n’a pas été faite : « %{field} » ne peut pas valoir %{value}.',
    mapFileMissing: 'Le fichier de cette carte est introuvable.',
    deviceFull: 'Cet appareil est plein. Libérez de l’espace, puis réessayez.',
    storageFailed: 'Le stockage de l’appareil n’a pas répondu. Réessayez.',
  },
  saveFailure: {
    title: 'Modifications non enregistrées',
    retry: 'Réessayer d’enregistrer',
    resolved: 'Vos modifications sont enregistrées.',
  },
  recovered: {
    title: 'Dernière copie intacte ouverte',
    message:
      'Le fichier de « %{name} » était endommagé. Pinpunch a repris la copie enregistrée juste avant. Vérifiez vos dernières modifications.',
  },
  danglingReferences:
    'Le fichier citait des balises, des pinces ou des parcours qu’il ne contient pas. Ils ont été ignorés : vérifiez les parcours.',
};
