import type { Catalogue } from '../en';

export const home: Catalogue['home'] = {
  title: 'Cartes',
  mapCount: { one: '%{count} carte', other: '%{count} cartes' },
  newMap: 'Nouvelle carte',
  openFile: 'Ouvrir un fichier',
  listFailed: 'Impossible d’afficher vos cartes',
  empty: {
    title: 'Aucune carte.\nImportez une image pour commencer',
    message: 'Une photo aérienne, un plan de parc ou une carte de CO convient.',
    import: 'Importer une image',
    sample: 'Essayer le parc d’exemple',
  },
  menu: {
    title: 'Menu',
    openFileDescription: 'Carte, sauvegarde, image ou fichier de parcours',
    backUp: 'Sauvegarder toutes les cartes',
    backUpDescription: 'Un seul fichier, à garder ou à transférer sur un autre téléphone',
    about: 'À propos',
  },
  unnamedMap: 'Carte sans nom',
  status: { damaged: 'Illisible', newerVersion: 'Mise à jour requise' },
  mapOptions: 'Options de %{name}',
  renameTitle: 'Renommer la carte',
  sendAsFile: 'Envoyer le fichier',
  duplicated: 'Copiée sous le nom « %{name} ».',
  openFailed: 'Impossible d’ouvrir cette carte',
  damagedAdvice:
    'Rien n’a été supprimé. Si vous avez une sauvegarde ou une copie envoyée, choisissez « Ouvrir un fichier » dans le menu, puis « Remplacer ».',
  delete: {
    title: 'Supprimer « %{name} » ?',
    courses: {
      one: '%{count} parcours sera supprimé avec elle.',
      other: 'Ses %{count} parcours seront supprimés avec elle.',
    },
    noCourses: 'Elle n’a aucun parcours.',
    retention: 'Vous pourrez restaurer la carte pendant 30 jours depuis « Supprimées récemment ».',
    deviceFull: 'Cet appareil est trop plein pour garder la carte dans « Supprimées récemment ».',
    done: '« %{name} » est dans « Supprimées récemment ».',
  },
  help: {
    title: 'Conseils pour vos cartes',
    tips: [
      {
        heading: 'Partez d’une image',
        body: 'Touchez « Nouvelle carte » et choisissez une photo aérienne, un plan ou une carte de CO. Elle devient une carte mère : placez les balises une fois, puis tracez autant de parcours que vous voulez.',
      },
      {
        heading: 'Renommer, copier, envoyer ou supprimer',
        body: 'Appuyez longuement sur une carte, ou touchez son bouton ⋯. Une carte supprimée reste 30 jours dans « Supprimées récemment ».',
      },
      {
        heading: 'Ouvrir un fichier',
        body: 'Le menu ouvre une carte ou une sauvegarde .pinpunch, une image de vos fichiers, ou des parcours Purple Pen ou IOF XML.',
      },
      {
        heading: 'Gardez une sauvegarde',
        body: 'Chaque modification s’enregistre toute seule, sur cet appareil uniquement. « Sauvegarder toutes les cartes » crée un fichier à garder ailleurs ou à ouvrir sur un nouveau téléphone.',
      },
    ],
  },
};
