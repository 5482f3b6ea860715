export const exercise = {
  title: 'Exercise',
  chooseHint: 'Choose an exercise. It follows the course whenever a control moves.',
  kinds: {
    corridor: {
      name: 'Corridor',
      description:
        'Only a strip of map along the legs shows. Trains the compass and close map reading.',
      size: 'Corridor width',
    },
    windows: {
      name: 'Windows',
      description: 'The map shows only round each control. Trains bearings and judging distance.',
      size: 'Window size',
    },
    blindCircles: {
      name: 'Blind circles',
      description: 'The map is blank inside each circle. Trains choosing an attack point.',
      size: 'Blank diameter',
    },
    memory: {
      name: 'Memory cards',
      description:
        'One card per leg, to cut out and hang where the leg begins. Runners carry no map.',
      size: 'Map round the leg',
    },
    line: {
      name: 'Line orienteering',
      description:
        'Runners follow the line and mark where they find each control. The circles are hidden.',
    },
    puzzle: {
      name: 'Puzzle',
      description:
        'The map round each control is cut out and lettered. Runners match each piece to its gap.',
      size: 'Piece size',
    },
  },
  view: { label: 'Page shown', participant: 'Participant', solution: 'Solution' },
  northLines: 'Add north lines',
  shape: { label: 'Window shape', circle: 'Round', square: 'Square' },
  puzzle: { rotate: 'Turn', mirror: 'Mirror', zoom: 'Zoom', shuffle: 'Shuffle' },
  route: {
    draw: 'Draw the route',
    hint: 'Draw with one finger from a control to the next, or through several in order. Use two fingers to move and zoom.',
    length: 'Length: %{length}',
    notRecognised:
      'Start and end the line on a control, and pass through those in between in order.',
    clear: 'Clear',
    cleared: 'Drawn route removed',
    modeChanged: 'The course is now in Line mode.',
    needsLineMode: 'Line orienteering needs Line mode. Until then the course prints as usual.',
    useLineMode: 'Use Line mode',
  },
  remove: 'Remove',
  removeLabel: 'Remove exercise',
  removed: 'Exercise removed',
  export: 'Export',
  empty: {
    title: 'No controls yet',
    message: 'An exercise is made from the course, so add its controls first.',
    action: 'Add controls',
  },
  help: {
    title: 'Exercise tips',
    tips: [
      {
        heading: 'It follows the course',
        body: 'Move, add or remove a control and the exercise is redrawn. To keep the plain course too, duplicate it first.',
      },
      {
        heading: 'The solution is for you',
        body: 'It shows the whole map with every circle, and for a puzzle the letter of each control’s piece.',
      },
      {
        heading: 'Give runners north',
        body: 'Corridors and windows hide most of the map’s own north lines. For compass work, turn on “Add north lines”. If north is not at the top, set its angle under “Tools”, “More”, “North arrow or lines”.',
      },
      {
        heading: 'Line orienteering',
        body: 'Straight legs give the controls away at their corners. Draw a winding route along paths and edges, and redraw any leg to replace it. Leg bends from the editor count too.',
      },
      {
        heading: 'Sizes',
        body: 'Sizes are metres on the ground. On a map that is not calibrated, they are millimetres on the paper.',
      },
    ],
  },
};
