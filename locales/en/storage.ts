export const storage = {
  errors: {
    emptyFile: 'This file is empty.',
    notMapFile: 'This file is not a Pinpunch map.',
    leadingText: 'This map file has other text before its first “{”. Remove it and try again.',
    truncated: 'This map file is cut short or damaged: it is not valid JSON.',
    missingField: 'This map file is damaged: “%{field}” is missing.',
    invalidField: 'This map file is damaged: “%{field}” cannot be %{value}.',
    duplicateId: 'This map file is damaged: two items have the same id, “%{id}”.',
    newerVersion:
      'This map was saved by a newer version of Pinpunch (file version %{version}). Update the app to open it.',
    mapFileTooLarge:
      'This map file is too large. The limit is %{limit} MB, not counting the image.',
    nestedTooDeeply: 'This map file is nested too deeply. The limit is %{limit} levels.',
    unsavable: 'That change was not made: “%{field}” cannot be %{value}.',
    mapFileMissing: 'The file of this map is missing.',
    deviceFull: 'This device is full. Free some space, then try again.',
    storageFailed: 'The device’s storage did not respond. Please try again.',
  },
  saveFailure: {
    title: 'Your changes are not saved',
    retry: 'Save again',
    resolved: 'Your changes are saved.',
  },
  recovered: {
    title: 'Opened the last good copy',
    message:
      'The file of “%{name}” was damaged, so Pinpunch went back to the copy saved just before it. Check your latest changes.',
  },
  danglingReferences:
    'The file referred to controls, punches or courses that it does not contain. They were left out, so check the courses.',
};
