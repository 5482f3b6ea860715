import { IOF2_XML, IOF3_XML, readEvent } from '@/test/fixtures/course-files';
import { importDocument, summariseCourses } from '@/test/support/course-import';

const UNMEASURED_XML = IOF3_XML.replace(/<LegLength>\d+<\/LegLength>/g, '');

/** At 60° north, 0.01° is 1114.1 m of latitude and 558.0 m of longitude. */
const GEO_POSITIONS = {
  S1: 'lat="60.01" lng="10"',
  31: 'lat="60.01" lng="10.01"',
  32: 'lat="60" lng="10.01"',
  F1: 'lat="60" lng="10"',
};
const GEO_COURSE_LENGTH = 2230;
const GEO_XML = IOF3_XML.replace(
  /<Id>(\w+)<\/Id>/g,
  (element, id) => `${element}<Position ${GEO_POSITIONS[id]}/>`,
);

function getLength(xml) {
  return summariseCourses(importDocument(xml))[0].lengthM;
}

function isStartAboveFinish(xml) {
  const { controls } = readEvent(xml);
  return controls[0].position.y < controls[3].position.y;
}

test('y grows upward when the top corner has the larger y', () => {
  expect(isStartAboveFinish(IOF3_XML)).toBe(true);
});

test('y grows downward when the top corner has the smaller y', () => {
  const xml = IOF3_XML.replace('x="0" y="80"', 'x="0" y="0"').replace(
    'x="100" y="0"',
    'x="100" y="80"',
  );
  expect(isStartAboveFinish(xml)).toBe(false);
});

describe('with latitude and longitude alone', () => {
  const xml = GEO_XML.replace(/<MapPosition .*?>/g, '');

  test('lengths are ground lengths', () => {
    expect(getLength(xml)).toBeCloseTo(GEO_COURSE_LENGTH, 0);
  });

  test('north is at the top', () => {
    expect(isStartAboveFinish(xml)).toBe(true);
  });
});

test('map positions take precedence over latitude and longitude', () => {
  expect(getLength(GEO_XML)).toBe(1000);
});

test('map positions that the stated lengths contradict are replaced by latitude and longitude', () => {
  const xml = GEO_XML.replace('x="40.5" y="20"', 'x="-9500" y="3000"');
  expect(getLength(xml)).toBeCloseTo(GEO_COURSE_LENGTH, 0);
});

test('an implausible scale is reported, and the stated leg lengths replace it', () => {
  const xml = IOF3_XML.replace('10000', '10,000');
  expect(readEvent(xml).omissions).toEqual([{ kind: 'scale', subject: '1:10' }]);
  expect(getLength(xml)).toBe(1000);
});

test('a file with no scale and no lengths is imported uncalibrated', () => {
  expect(getLength(UNMEASURED_XML.replace('<Scale>10000</Scale>', ''))).toBeNull();
});

test.each([
  ['free order', IOF3_XML.replaceAll('type="Control"', 'randomOrder="true"'), 'score'],
  ['no lengths, from Purple Pen', UNMEASURED_XML.replace('"Test"', '"Purple Pen 3"'), 'score'],
  ['no lengths, from another program', UNMEASURED_XML, 'line'],
  ['a free-order section', IOF3_XML.replace('type="Control"', 'randomOrder="true"'), 'line'],
])('the mode of a course with %s is recognised', (_case, xml, expected) => {
  expect(readEvent(xml).courses[0].mode).toBe(expected);
});

test('a visit to an undefined control is reported', () => {
  const { omissions } = readEvent(IOF3_XML.replace('<Control>32<', '<Control>99<'));
  expect(omissions).toEqual([{ kind: 'unknownVisit', subject: 'Été (99)' }]);
});

test('a course inside a CourseAssignment, as OCAD 11.0 writes it, is read with its group', () => {
  const xml = IOF3_XML.replace(
    '<Course>',
    '<CourseAssignment><Course><CourseGroup>H21</CourseGroup>',
  ).replace('</Course>', '</Course></CourseAssignment>');
  expect(readEvent(xml).courses).toMatchObject([{ name: 'Été', family: 'H21' }]);
});

describe('a second race', () => {
  const [race] = /<RaceCourseData>[^]*<\/RaceCourseData>/.exec(IOF3_XML);
  const secondRace = race.replace('Été', 'Day 2');

  test('is imported when it is on the same map', () => {
    const { courses, controls } = readEvent(IOF3_XML.replace(race, race + secondRace));
    expect([courses.length, controls.length]).toEqual([2, 4]);
  });

  test('is reported when it is on another map', () => {
    const { omissions } = readEvent(
      IOF3_XML.replace(race, race + secondRace.replace('10000', '4000')),
    );
    expect(omissions).toEqual([{ kind: 'otherRace', subject: 'Day 2' }]);
  });
});

test('the variations of a version 2.0.3 course become a set', () => {
  const document = importDocument(
    IOF2_XML.replace(/<CourseVariation>[^]*<\/CourseVariation>/, '$&$&'),
  );
  expect(document.courses.map(({ name }) => name)).toEqual(['Été A', 'Été B']);
  expect(document.courseSets).toMatchObject([{ name: 'Été', kind: 'variations' }]);
});

test('a version 2.0.3 crossing point stays in the route without being a visit', () => {
  const xml = IOF2_XML.replace(
    /<Control>(<ControlCode>32.*)<\/Control>/,
    '<CrossingPoint>$1</CrossingPoint>',
  );
  expect(summariseCourses(importDocument(xml))).toMatchObject([{ codes: ['31'], lengthM: 1000 }]);
});
