const chooseCourseFile = 'Choose a Purple Pen file (.ppen) or an IOF XML course export.';
const exportAgain = 'Export or copy it again from the program that made it.';
const calibrationKept = 'Your map’s calibration is kept, so lengths will differ from the file’s.';
const splitEvent = 'Split the event into smaller files in the program that made it.';

export const courseFile = {
  title: 'Import courses',
  reading: 'Reading the file…',
  cannotImport: 'This file cannot be imported',
  otherFile: 'Choose another file',
  imported: 'Imported %{fileName}',
  steps: {
    summary: 'What is in the file',
    image: 'Map image',
    match: 'Match two controls',
    clashes: 'Codes already in use',
    review: 'Check the result',
  },
  included: 'Comes in',
  omitted: 'Does not come in',
  nothingOmitted: 'Nothing is left behind.',
  details: 'Details',
  formats: {
    iof2: 'IOF XML 2.0.3, which holds no descriptions or punches.',
    iof3: 'IOF XML 3.0, which holds no descriptions or punches.',
    purplePen: 'From Purple Pen.',
  },
  contents: {
    starts: { one: '%{count} start', other: '%{count} starts' },
    finishes: { one: '%{count} finish', other: '%{count} finishes' },
    crossings: { one: '%{count} crossing point', other: '%{count} crossing points' },
    descriptions: { one: '%{count} description', other: '%{count} descriptions' },
    punches: { one: '%{count} punch', other: '%{count} punches' },
    scores: { one: 'points for %{count} control', other: 'points for %{count} controls' },
    shapedLegs: { one: '%{count} bent or taped leg', other: '%{count} bent or taped legs' },
    placedNumbers: { one: '%{count} dragged number', other: '%{count} dragged numbers' },
    overlays: { one: '%{count} text, symbol or area', other: '%{count} texts, symbols or areas' },
  },
  image: {
    title: 'Choose the map image',
    unnamedMap:
      'A course file holds no map. Choose an image of the map that the courses were set on.',
    namedMap: 'The courses were set on “%{name}”. Choose an image of that map.',
  },
  missingImage: {
    title: 'The map image is missing',
    message: 'The controls have to be matched on the image. Replace it, then carry on here.',
    action: 'Replace image',
  },
  clashes: {
    intro: {
      one: 'One code in the file is already on your map. Choose which control it should mean.',
      other:
        '%{count} codes in the file are already on your map. Choose which control each should mean.',
    },
    chooseForAll: 'Choose for all',
    sameSite: 'Same place',
    otherSite: 'Another place',
    distance: '%{distance} apart',
    newCode: 'comes in as %{code}',
    keepExisting: {
      label: 'Keep mine',
      description: 'The file’s courses use your control as it is.',
    },
    replace: {
      label: 'Use the file’s',
      description: 'Your control takes the file’s position and details, in your own courses too.',
    },
    keepBoth: { label: 'Keep both', description: 'The file’s control comes in with a free code.' },
  },
  review: {
    preview: 'The controls on the map image',
    misplaced: 'Circles not on their features?',
    placements: {
      sharedControls: 'Placed by the codes you share. Match two controls instead.',
      extent: 'Placed by the file’s map size. Match two controls instead.',
      resolution: 'Placed by the file’s resolution. Match two controls instead.',
      matchedControls: 'Adjust the two controls that you matched.',
    },
    outside: {
      one: '%{count} control lies outside the image. Check the match, or use an image of the whole map.',
      other:
        '%{count} controls lie outside the image. Check the match, or use an image of the whole map.',
    },
    mapScale: 'Map scale',
    groundWidth: 'Width of the image on the ground',
    scaleHint: 'Files can be wrong: check the scale bar against the map.',
    recalibrates: 'This also changes the lengths of the courses already on the map.',
    reshapesLegs:
      'The file bends or marks legs that your own courses use too. This changes %{courses}.',
    addsOverlays: {
      one: '%{count} text, symbol or area from the file will also print on your own courses.',
      other: '%{count} texts, symbols or areas from the file will also print on your own courses.',
    },
    fileDiffers: {
      mapScale: `The file gives 1:%{value}. ${calibrationKept}`,
      groundWidth: `The file gives %{value} m. ${calibrationKept}`,
    },
    useFileScale: 'Use the file’s value',
    mapName: 'Map name',
    createMap: 'Create map',
    addToMap: 'Add to map',
  },
  help: {
    title: 'Course import tips',
    tips: [
      {
        heading: 'Which file',
        body: 'A Purple Pen file (.ppen) brings the most: descriptions, punches and bends too. From OCAD, Condes or Mapper, export the courses as IOF XML.',
      },
      {
        heading: 'The map image',
        body: 'Course files hold no map. An uncropped export of the whole map is usually placed for you.',
      },
      {
        heading: 'Matching',
        body: 'Otherwise tap where two controls are on the image. Zoom in first, and choose two that are far apart.',
      },
      {
        heading: 'Check the scale',
        body: 'Compare the scale bar with the one on the map, or with a distance you know. Every length depends on it.',
      },
      {
        heading: 'Nothing changes until the end',
        body: 'On an existing map, one “Undo” takes the whole import back.',
      },
    ],
  },
  punchName: 'Punch %{code}',
  unnamedCourse: 'Course',
  foreign: {
    empty: `This file is empty. ${exportAgain}`,
    pdf: 'This is a PDF, not a course file. Export the courses as IOF XML, and save the map as a JPEG or PNG image.',
    ocadMap:
      'This is an OCAD file, which Pinpunch cannot read. In OCAD, export the courses as IOF XML and the map as a JPEG or PNG image.',
    mapperMap:
      'This is an OpenOrienteering Mapper map. In Mapper, export the course as IOF XML and the map as an image.',
    image: `This is an image, not a course file. ${chooseCourseFile} The map image comes next.`,
    archive:
      'This is an archive, not a course file. Open a Pinpunch file from the home screen, or unpack the archive and choose the .ppen or .xml file in it.',
    json: `This is a JSON file, not a course file. A Pinpunch map opens from the home screen. ${chooseCourseFile}`,
    resultList:
      'This is an IOF result list, which holds no control positions. Export the course data from the course-setting program instead.',
    startList:
      'This is an IOF start list, which holds no control positions. Export the course data from the course-setting program instead.',
    entryList:
      'This is an IOF list of competitors, which holds no courses. Export the course data from the course-setting program instead.',
    track: `This is a GPS file (GPX or KML), not a course file. ${chooseCourseFile}`,
    otherXml: `This XML file holds “%{name}”, not course data. ${chooseCourseFile}`,
    unknown: `This is not a course file that Pinpunch knows. ${chooseCourseFile}`,
  },
  errors: {
    cutOff: `This file is cut off before its end. ${exportAgain}`,
    damaged: `This file is damaged. ${exportAgain}`,
    damagedAtLine: `This file is damaged at line %{line}. ${exportAgain}`,
    invalidNumber: `This file has “%{value}” where “%{field}” should be a number. ${exportAgain}`,
    encoding: 'This file is in an unknown text encoding, “%{encoding}”. Export it again as UTF-8.',
    entities: `This file defines XML entities, which no course file needs and Pinpunch does not expand. ${exportAgain}`,
    linkCycle:
      'The controls of course “%{course}” link to each other in a cycle with no end. Rebuild that course in Purple Pen and save again.',
    brokenLink:
      'Part of course “%{course}” is missing from this file. Rebuild that course in Purple Pen and save again.',
    noControls:
      'This file has no controls. Add some in the program that made it, and export again.',
    noPositions:
      'This file lists control codes without their positions, as timing software does. Export the courses from the course-setting program instead.',
    unreadable: 'This file could not be read. Choose it again.',
  },
  limits: {
    megabytes:
      'This file is larger than %{limit} MB, the limit for a course file. Export the courses alone, without a map image or competitors.',
    controls: `This file has more than %{limit} controls. ${splitEvent}`,
    courses: `This file has more than %{limit} courses, counting every variation of its forks and loops. ${splitEvent}`,
    visits: `The courses in this file visit controls more than %{limit} times, counting every variation. ${splitEvent}`,
    overlays: `This file has more than %{limit} texts, symbols and areas. ${splitEvent}`,
    forkDepth: 'This file has forks nested more than %{limit} deep. Simplify them in Purple Pen.',
  },
  omissions: {
    controlWithoutPosition: 'Controls that have no position',
    unknownVisit: 'Visits to controls that the file does not place',
    secondPosition: 'The second position of controls that are listed twice',
    duplicateCode: 'Codes used twice (the second control gets a new code)',
    otherRace: 'Courses of races on another map',
    scale: 'A map scale that cannot be right',
    alternativeControls: 'Alternative controls (the first is kept)',
    freeOrder: 'Free-order sections (they are numbered as listed)',
    differingPoints: 'Points that differ between courses (the first value is kept)',
    oneWayLeg: 'Legs shaped differently in each direction (one shape serves both)',
    mapExchange: 'Splitting at map exchanges (each course comes in whole)',
    mapIssue: 'Map issue points',
    punch: 'Punch patterns that are not on a 7 × 7 grid',
    unknownSymbol: 'Description symbols outside the IOF set',
    descriptionRows: 'Extra description rows and finish instructions',
    symbolWording: 'Your own wording of symbols',
    secondaryTitle: 'Class lists and subtitles',
    assignments: 'Class, runner and relay team assignments',
    statedLength: 'Typed course lengths (lengths are measured on the map)',
    numberStyle: 'Special numbering',
    partlyMarkedLegs: 'Tape on part of a leg',
    barriers: 'Boundary lines and forbidden-route crosses',
    text: 'Texts that are filled in automatically',
    pictures: 'Pictures and logos',
    drawings: 'Lines, frames and registration marks',
    allControlsItems: 'Items shown only on the all-controls map',
    circleGaps: 'Gaps cut in circles by hand',
    legGaps: 'Gaps cut in legs by hand',
    descriptionPosition: 'The position of the descriptions on the page',
    printArea: 'Print areas',
    appearance: 'Symbol sizes and colours',
    mapImage: 'The image inside the file',
    notes: 'Event notes',
  },
  export: {
    highCodes:
      'SPORTident stations take codes up to %{limit}. Change these for electronic timing: %{codes}.',
    emptyCourses: 'These courses have too few controls to be written to the file: %{names}.',
    uncalibrated: 'The map is not calibrated, so the file will have no lengths.',
  },
};
