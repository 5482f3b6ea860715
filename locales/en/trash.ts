export const trash = {
  title: 'Recently deleted',
  empty: 'No deleted maps',
  retention: 'A deleted map can be restored from here for 30 days.',
  editedOn: 'Edited %{date}',
  remainingDays: { one: '%{count} day left', other: '%{count} days left' },
  restore: 'Restore',
  restoreNamed: 'Restore %{name}',
  restored: '“%{name}” is back in your maps.',
  purge: 'Delete for good',
  purgeNamed: 'Delete %{name} for good',
  purgeAll: 'Delete all for good',
  purgeTitle: { one: 'Delete “%{name}” for good?', other: 'Delete %{count} maps for good?' },
  purgeMessage: {
    one: 'Its image, controls and courses will be erased. This cannot be undone.',
    other: 'Their images, controls and courses will be erased. This cannot be undone.',
  },
  help: {
    title: 'Deleted map tips',
    tips: [
      {
        heading: 'Restore a map',
        body: '“Restore” brings back the map with its image, controls and courses. When you replace a map or its image, the earlier version is kept here too.',
      },
      {
        heading: 'Free some space',
        body: 'Deleted maps take space until their 30 days are over. Tap a map’s bin to erase it now. They are not part of a backup.',
      },
    ],
  },
};
