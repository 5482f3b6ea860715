export const check = {
  title: 'Course check',
  titleWithCount: {
    one: 'Course check, %{count} finding',
    other: 'Course check, %{count} findings',
  },
  scope: 'What to check',
  wholeMap: 'Whole map (%{findingCount})',
  summary: {
    one: '%{count} thing to look at. Tap it to see where. You can export anyway.',
    other: '%{count} things to look at. Tap one to see where. You can export anyway.',
  },
  emptyTitle: 'Nothing to fix',
  emptyMessage: 'The check found no problem with the controls, punches, legs or pages.',
  chooseControl: 'Show which control?',
  fixed: 'Fixed',
  allControlsMap: 'the all-controls map',
  findings: {
    noStart: {
      title: 'No start',
      message: { one: '%{courses} has no start.', other: '%{courses} have no start.' },
    },
    offPage: {
      title: 'Off the page',
      message: {
        one: '%{controls} is off the printed page of %{courses}.',
        other: '%{controls} are off the printed page of %{courses}.',
      },
    },
    underPanel: {
      title: 'Under the descriptions',
      message: 'The descriptions panel covers %{controls} on %{courses}.',
    },
    underTitle: {
      title: 'Under the title',
      message: 'The title covers %{controls} on %{courses}.',
    },
    underPiece: {
      title: 'Under a puzzle piece',
      message: 'A puzzle piece covers %{controls} on %{courses}.',
    },
    duplicateCode: {
      title: 'Same code twice',
      message: '%{controls} print the same code or label.',
    },
    samePunch: { title: 'Same punch', message: '%{controls} have the same punch on %{courses}.' },
    lookAlikePunch: {
      title: 'Look-alike punches',
      message: 'The punches of %{controls} on %{courses} match when turned, mirrored or shifted.',
    },
    outOfBounds: {
      title: 'Leg out of bounds',
      message: 'The leg between %{controls} on %{courses} crosses an out-of-bounds area.',
    },
    upsideDownCode: {
      title: 'Upside-down codes',
      message: '%{controls} read as each other when upside down.',
    },
    tooClose: {
      title: 'Controls too close',
      message: '%{controls} are %{value} m apart. A competition needs %{limit} m.',
    },
    tooCloseOnSameFeature: {
      title: 'Controls too close',
      message:
        '%{controls} are %{value} m apart on the same kind of feature. A competition needs %{limit} m.',
    },
    opposingLegs: {
      title: 'Leg run both ways',
      message: 'The leg between %{controls} is run in both directions on %{courses}.',
    },
    dogLeg: {
      title: 'Sharp turn',
      message:
        'Dog-leg at %{controls} on %{courses}: runners leave the way they came and give the control away.',
    },
    missingPunch: {
      title: 'Missing punch',
      message: {
        one: '%{controls} has no punch, but other controls do.',
        other: '%{controls} have no punch, but other controls do.',
      },
    },
    missingPoints: {
      title: 'Missing points',
      message: {
        one: '%{controls} has no points on %{courses}, but other controls do.',
        other: '%{controls} have no points on %{courses}, but other controls do.',
      },
    },
    missingDescription: {
      title: 'Missing description',
      message: {
        one: '%{controls} has no description, but other controls do.',
        other: '%{controls} have no description, but other controls do.',
      },
    },
    coarseImage: {
      title: 'Coarse image',
      message:
        'The image prints at %{value} dpi on %{courses}, and looks blocky below %{limit}. Print it smaller or use a sharper image.',
    },
    unusedControl: {
      title: 'Unused control',
      message: {
        one: '%{controls} is not used in any course.',
        other: '%{controls} are not used in any course.',
      },
    },
  },
  fixes: {
    useStart: 'Use the map’s start',
    centreFrame: 'Centre the page on the course',
    turnPaper: 'Turn the paper',
    largerPaper: 'Use larger paper',
    smallerScale: 'Print at 1:%{scale}',
    movePanel: 'Move the panel clear',
    hidePanel: 'Hide the panel',
    moveTitle: 'Move the title clear',
    hideTitle: 'Hide the title',
    separatePunches: 'Give them different punches',
    assignPunches: { one: 'Give it a punch', other: 'Give them punches' },
    assignPoints: { one: 'Set to %{count} point', other: 'Set to %{count} points' },
    changeCode: 'Change %{oldCode} to %{code}',
    deleteControls: { one: 'Delete it from the map', other: 'Delete all %{count} from the map' },
  },
  help: {
    title: 'Course check tips',
    tips: [
      {
        heading: 'Advice, never a barrier',
        body: 'The check lists what could spoil a run. You can always export, and some findings may be just what you intended.',
      },
      {
        heading: 'See it, then fix it',
        body: 'Tap a finding to go to its place on the map. Where there is a button, it makes the fix for you, and “Undo” takes it back.',
      },
      {
        heading: 'Red first',
        body: 'Red findings make a course hard or impossible to run. Amber ones make it unfair or hard to mark. Blue ones are polish.',
      },
      {
        heading: 'Competition rules',
        body: 'Courses of type “Competition” are also checked for legs run both ways and for controls within 30 m, or 60 m on the same kind of feature. At 1:4000 and larger scales these distances are halved.',
      },
    ],
  },
  table: {
    title: 'Controls by course',
    control: 'Control',
    visits: 'Visits',
    rowLabel: { one: '%{name}: %{count} visit.', other: '%{name}: %{count} visits.' },
    sortByVisits: 'Sort by visits',
    sortByCode: 'Sort by code',
    emptyTitle: 'Nothing to count yet',
    emptyMessage: 'Place controls and build a course to see which courses visit each control.',
    help: {
      title: 'Table tips',
      tips: [
        {
          heading: 'Who goes where',
          body: 'Each row is a control and each column a course. A number is how often that course visits the control, and “Visits” is the total.',
        },
        {
          heading: 'Spread the load',
          body: 'Sort by visits to find the controls where queues will form, and those that are hardly worth hanging.',
        },
        { heading: 'Go to a control', body: 'Tap a row to open that control on the master map.' },
      ],
    },
  },
};
