import type { Catalogue } from '../en';

export const about: Catalogue['about'] = {
  title: 'À propos',
  appName: 'Pinpunch',
  tagline: 'Des parcours d’orientation sur toutes vos cartes',
  version: 'Version %{version}',
  language: {
    label: 'Langue',
    note: 'S’applique aux écrans et aux pages imprimées.',
    system: 'Automatique',
    en: 'English',
    fr: 'Français',
    saveFailed:
      'La langue n’a pas pu être enregistrée : ce choix sera oublié à la fermeture de l’application.',
  },
  privacy: {
    title: 'Confidentialité',
    heading: 'Tout reste sur cet appareil',
    statement:
      'Pinpunch fonctionne sans compte, sans réseau, et ne collecte aucune donnée. Une carte ne quitte l’application que si vous l’exportez ou la partagez.',
    backupHeading: 'Sauvegardes du système',
    backupStatement:
      'Sur iPhone et iPad, votre sauvegarde iCloud ou sur ordinateur contient vos cartes. Sur Android, elles sont exclues de la sauvegarde en ligne de Google.',
  },
  backup: {
    title: 'Vos cartes',
    action: 'Sauvegarder toutes les cartes',
    description: 'Un seul fichier, à ouvrir dans Pinpunch sur un nouveau téléphone.',
  },
  credits: {
    title: 'Crédits',
    symbols: 'Symboles des définitions IOF, par Per Liedman',
    purplePen: 'La source de ces symboles, par Peter Golde',
    screenFont: 'La police à l’écran',
    pageFont: 'La police sur papier',
    icons: 'Les icônes',
  },
};
