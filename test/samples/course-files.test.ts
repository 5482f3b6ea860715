import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { serialiseMapFile } from '@/core/document/map-file';
import { buildIofXml } from '@/core/formats/iof-export';
import { measureCourses } from '@/dev/inspect/report';
import { IOF_EXPORT_CASES } from '@/test/fixtures/iof-export-cases';
import { importDocument } from '@/test/support/course-import';
import { getSamplePath } from '@/test/support/samples';

const readSample = (name) => readFileSync(getSamplePath(name));
const COURSE_FILES = readdirSync(getSamplePath(''), { recursive: true }).filter((name) =>
  /\.(xml|ppen)$/.test(name),
);

function runInspectCommand(name) {
  return spawnSync('npm', ['run', '-s', 'inspect', '--', getSamplePath(name)], {
    encoding: 'utf8',
  });
}

function validateAgainstSchema(xml) {
  const args = ['--noout', '--schema', getSamplePath('iof-standard/IOF.xsd'), '-'];
  return spawnSync('xmllint', args, { input: xml, encoding: 'utf8' }).stderr.trim();
}

/** `[course name, leg lengths]` as Purple Pen states them, read without the code under test. */
function readStatedLegs(name) {
  const text = readSample(name).toString();
  if (name.endsWith('.tsv')) {
    const rows = text
      .trim()
      .split('\n')
      .slice(1)
      .map((row) => row.split('\t'));
    return rows.map((cells) => [cells[0], cells[3].split(' ').map(Number)]);
  }
  return text
    .match(/<Course>[^]*?<\/Course>/g)
    .filter((course) => course.includes('<LegLength>'))
    .map((course) => [
      /Name>(.*?)</.exec(course)[1],
      course.match(/(?<=<(LegLength|DistanceToFinish)>)\d+/g).map(Number),
    ]);
}

describe.each(COURSE_FILES)('%s', (name) => {
  test('opens as a map that can be saved', () => {
    const savedMap = JSON.parse(serialiseMapFile(importDocument(readSample(name))));
    expect(savedMap.controls.length).toBeGreaterThan(0);
  });

  test('exports as valid IOF XML', () => {
    expect(validateAgainstSchema(buildIofXml(importDocument(readSample(name))))).toBe(
      '- validates',
    );
  });

  test('survives a round trip through our export', () => {
    const document = importDocument(readSample(name));
    const expected = measureCourses(document).map((course) => ({
      name: course.name,
      codes: course.codes,
      lengthM: expect.closeTo(course.lengthM, 1),
    }));
    expect(measureCourses(importDocument(buildIofXml(document)))).toMatchObject(expected);
  });
});

test.each([
  ['ppen/sample-event-2024.ppen', 'iof2/purplepen-sample-event.xml', 50],
  ['transcribed/sample-event.ppen', 'iof2/purplepen-sample-event.xml', 50],
  ['transcribed/marymoor.ppen', 'transcribed/marymoor.xml', 18],
  ['transcribed/mapexchange1.ppen', 'transcribed/mapexchange1.xml', 44],
  ['transcribed/teanaway.ppen', 'transcribed/teanaway.xml', 3],
  ['transcribed/relay.ppen', 'transcribed/relay-lengths.tsv', 159],
])('every leg of %s is within 1 m of %s', (eventName, oracleName, expectedLegCount) => {
  const courses = measureCourses(importDocument(readSample(eventName)));
  const errors = readStatedLegs(oracleName).flatMap(([courseName, statedLegs]) =>
    courses
      .find(({ name }) => name === courseName)
      .legsM.map((length, index) => Math.abs(length - statedLegs[index])),
  );
  expect(errors).toHaveLength(expectedLegCount);
  expect(Math.max(...errors)).toBeLessThan(1);
});

test.each(IOF_EXPORT_CASES)('the export of %s validates against IOF.xsd', (_case, document) => {
  expect(validateAgainstSchema(buildIofXml(document, new Date(0)))).toBe('- validates');
});

test('the inspect command prints a report', () => {
  const { stdout } = runInspectCommand('iof3/mapper.xml');
  expect(JSON.parse(stdout).courses).toMatchObject([
    { codes: ['101'], lengthM: expect.closeTo(500, 0) },
  ]);
});

test('the inspect command refuses a foreign file with exit code 1', () => {
  const result = runInspectCommand('images/pwllddu.jgw');
  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('not a course file'),
  });
});
