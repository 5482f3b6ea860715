export const home = {
  title: 'Maps',
  mapCount: { one: '%{count} map', other: '%{count} maps' },
  newMap: 'New map',
  openFile: 'Open a file',
  listFailed: 'Your maps could not be listed',
  empty: {
    title: 'No maps yet.\nImport a map image to begin',
    message: 'An aerial photo, a park plan or an orienteering map will do.',
    import: 'Import an image',
    sample: 'Try the sample park',
  },
  menu: {
    title: 'Menu',
    openFileDescription: 'A map, a backup, an image or a course file',
    backUp: 'Back up all maps',
    backUpDescription: 'One file to keep, or to move to a new phone',
    about: 'About',
  },
  unnamedMap: 'Unnamed map',
  status: { damaged: 'Damaged', newerVersion: 'Update needed' },
  mapOptions: 'Options for %{name}',
  renameTitle: 'Rename map',
  sendAsFile: 'Send as file',
  duplicated: 'Copied as “%{name}”.',
  openFailed: 'This map cannot be opened',
  damagedAdvice:
    'Nothing was deleted. If you have a backup or a sent copy, choose “Open a file” in the menu, then “Replace”.',
  delete: {
    title: 'Delete “%{name}”?',
    courses: {
      one: 'Its %{count} course will go with it.',
      other: 'Its %{count} courses will go with it.',
    },
    noCourses: 'It has no courses.',
    retention: 'You can restore the map from “Recently deleted” for 30 days.',
    deviceFull: 'This device is too full to keep the map in Recently deleted.',
    done: '“%{name}” moved to Recently deleted.',
  },
  help: {
    title: 'Map tips',
    tips: [
      {
        heading: 'Start with a picture',
        body: 'Tap “New map” and choose an aerial photo, a plan or an orienteering map. It becomes a master map: place the controls once, then make as many courses as you like.',
      },
      {
        heading: 'Rename, copy, send or delete',
        body: 'Touch and hold a map, or tap its ⋯ button. A deleted map stays in “Recently deleted” for 30 days.',
      },
      {
        heading: 'Open a file',
        body: 'The menu opens a .pinpunch map or backup, an image from Files, or courses from Purple Pen or an IOF XML file.',
      },
      {
        heading: 'Keep a backup',
        body: 'Every change is saved by itself, on this device only. “Back up all maps” makes one file to keep elsewhere or to open on a new phone.',
      },
    ],
  },
};
