export const about = {
  title: 'About',
  appName: 'Pinpunch',
  tagline: 'Orienteering courses from any map',
  version: 'Version %{version}',
  language: {
    label: 'Language',
    note: 'Applies to screens and to printed pages.',
    system: 'Automatic',
    en: 'English',
    fr: 'Français',
    saveFailed: 'The language could not be saved, so it will last only until you close the app.',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Everything stays on this device',
    statement:
      'Pinpunch has no account, makes no network requests and collects no data. A map leaves the app only when you export or share it.',
    backupHeading: 'System backups',
    backupStatement:
      'On iPhone and iPad, your own iCloud or computer backup includes your maps. On Android, they are left out of Google’s cloud backup.',
  },
  backup: {
    title: 'Your maps',
    action: 'Back up all maps',
    description: 'One file with everything. Open it in Pinpunch on a new phone.',
  },
  credits: {
    title: 'Credits',
    symbols: 'IOF description symbols, by Per Liedman',
    purplePen: 'The source of those symbols, by Peter Golde',
    screenFont: 'The typeface on screen',
    pageFont: 'The typeface on paper',
    icons: 'The icons',
  },
};
