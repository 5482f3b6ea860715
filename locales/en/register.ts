export const register = {
  title: 'Post register',
  progress: '%{checked} of %{total} checked today',
  lists: {
    label: 'List',
    walkingOrder: 'Walking order',
    byCode: 'By code',
    problems: 'To fix (%{total})',
  },
  noProblems: 'Every post is in place.',
  state: 'State',
  states: { inPlace: 'In place', needsRepair: 'Needs repair', outOfUse: 'Out of use' },
  note: 'Note',
  notePlaceholder: 'Loose punch, faded number…',
  checkLabel: '%{name} checked today',
  checkedToday: 'Checked today',
  checkedOn: 'Checked %{date}',
  neverChecked: 'Not checked yet',
  showOnMap: 'Show on map',
  leftOut: { one: 'Left out of %{count} course', other: 'Left out of %{count} courses' },
  leftOutDetail: '%{courses}. The post returns to its place once it is back in use.',
  startLeftOutDetail:
    '%{courses} will print without a start. Choose another in Course settings, or set Needs repair to keep it on the map.',
  empty: {
    title: 'No posts yet',
    message: 'Every control that you place on the master map is listed here.',
    action: 'Back to the map',
  },
  help: {
    title: 'Post register tips',
    tips: [
      {
        heading: 'Walk round',
        body: '“Walking order” is a short round of every post from the start, as the crow flies. Tick each post as you pass it.',
      },
      {
        heading: 'Note what is wrong',
        body: 'Tap a post to set its state and write a note. “To fix” lists the posts that need repair or are out of use. Notes are never printed.',
      },
      {
        heading: 'Out of use',
        body: 'The post drops out of every course’s map, numbers, length and answer card. Set it to “In place” and it returns where it was.',
      },
      {
        heading: 'A post has moved',
        body: 'Tap “Show on map” and move it. The courses whose pages changed are marked for reprinting.',
      },
    ],
  },
};
