const chooseCourseFile = 'Choose a Purple Pen file (.ppen) or an IOF XML course export.';
const exportAgain = 'Export or copy it again from the program that made it.';
const splitEvent = 'Split the event into smaller files in the program that made it.';

export const courseFile = {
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
  omissionWithSubjects: '%{omission}: %{subjects}',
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
