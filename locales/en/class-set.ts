export const classSet = {
  title: 'Class set',
  kind: 'Kind of set',
  kinds: { class: 'Courses', starRotation: 'Star', loops: 'Short loops' },
  courseCounts: { class: 'Courses', starRotation: 'Teams', loops: 'Loops' },
  controlsPerCourse: 'Controls each',
  options: 'More options',
  optionsHint: 'Length, tiers, controls to leave out',
  shuffle: 'Shuffle',
  accept: { one: 'Add %{count} course', other: 'Add %{count} courses' },
  added: { one: '%{count} course added', other: '%{count} courses added' },
  offerPack: 'Lesson pack',
  working: 'Setting the courses…',
  setNames: {
    class: 'Class set %{letter}',
    starRotation: 'Star rotation %{letter}',
    loops: 'Loops %{letter}',
  },
  courseNames: { easier: '%{name} easier', standard: '%{name}', harder: '%{name} harder' },
  summary: {
    oneTier: 'About %{length} and %{time} each',
    severalTiers: '%{length} · %{time}',
    easier: { one: '%{count} easier', other: '%{count} easier' },
    harder: { one: '%{count} harder', other: '%{count} harder' },
    excluded: { one: '%{count} control left out', other: '%{count} controls left out' },
  },
  qualities: {
    class: 'Equal within 1%, each with its own first control',
    starRotation: 'Equal within 1%, never two teams at one control',
    loops: 'Equal within 5%, each with its own first control',
  },
  target: {
    label: 'Aim for',
    automatic: 'Best fit',
    metres: 'Length',
    minutes: 'Time',
    level: 'Level',
    levelHint: 'Sets the pace',
    calibrate: 'Calibrate map',
    uncalibrated: 'The courses are equal anyway. Calibrate to aim for a length or a time.',
  },
  tiers: {
    title: 'Tiers',
    note: 'Easier courses are a quarter shorter and have fewer controls. Harder ones are a quarter longer and have more.',
    easier: 'Easier courses',
    harder: 'Harder courses',
  },
  controls: { title: 'Controls to use', note: 'Tap a control to leave it out of the set.' },
  nearestResult: 'The nearest these controls allow',
  shortfallAdvice: 'Shuffle, change the settings, or add controls to the map.',
  shortfalls: {
    fewerControls: 'Only %{count} controls can be used.',
    longerThanTarget: 'The courses are %{count}% longer than you asked.',
    shorterThanTarget: 'The courses are %{count}% shorter than you asked.',
    unequalLengths: 'Lengths are up to %{count}% from the average.',
    unevenLoad: 'The busiest control has %{count} more visits than the quietest.',
    sharedLegs: 'Up to %{count} courses share a leg.',
    sharedRounds: 'Up to %{count} teams go to one control in the same round.',
    sharedFirstControls: {
      one: '%{count} course begins at the same control as another.',
      other: '%{count} courses begin at the same control as another.',
    },
    outOfBounds: {
      one: '%{count} course crosses an out-of-bounds area.',
      other: '%{count} courses cross an out-of-bounds area.',
    },
    dogLegs: {
      one: '%{count} course doubles back at a control.',
      other: '%{count} courses double back at a control.',
    },
    crossings: {
      one: '%{count} course crosses itself.',
      other: '%{count} courses cross themselves.',
    },
    duplicates: {
      one: '%{count} course is the same as another.',
      other: '%{count} courses are the same as another.',
    },
  },
  noStart:
    'The map has no start, so each course is measured from its first control. Place a start first for fair lengths.',
  cancelled: { title: 'Stopped', message: 'Change a setting or tap “Shuffle” to start again.' },
  empty: {
    title: 'Place some controls first',
    message: 'A class set is made from the controls on the master map. About 20 suit a class.',
    action: 'Back to the map',
  },
  errors: {
    title: 'No courses yet',
    noStart: 'Star rotations and short loops return to the start. Place one on the map first.',
    tooFewControls: 'A set needs at least %{count} usable controls. Leave fewer out.',
  },
  help: {
    title: 'Class set tips',
    tips: [
      {
        heading: 'One course per team',
        body: 'The courses are equally long and begin at different controls, so everyone can start together and nobody can follow. The filled circle is the first control.',
      },
      {
        heading: 'Star rotation',
        body: 'Teams come back to you after every control. In each round they all go to different controls.',
      },
      {
        heading: 'Short loops',
        body: 'A few controls near the start and back again. Teams swap maps after each loop.',
      },
      {
        heading: 'Look before you accept',
        body: 'Tap a course to see its page. “Shuffle” gives another set. “More options” sets a length or time, easier and harder courses, and controls to leave out.',
      },
      {
        heading: 'Keep legs safe',
        body: 'Draw out-of-bounds areas on the master map first, and the legs will avoid them. Controls that are out of use are skipped.',
      },
      {
        heading: 'Afterwards',
        body: 'They are ordinary courses that you can edit. One “Undo” removes the whole set, and the lesson pack prints it in one PDF.',
      },
    ],
  },
};
