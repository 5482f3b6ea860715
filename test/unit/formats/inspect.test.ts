import { zipSync } from 'fflate';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runInspect } from '@/dev/inspect/inspect';
import { buildPpenXml, encodeText } from '@/test/fixtures/course-files';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildSite } from '@/test/fixtures/sites';
import { translator } from '@/test/support/course-import';

const MAP_JSON = JSON.stringify(buildDocumentWithCourse());
const directory = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function inspectFile(fileName, content, ...options) {
  const path = join(directory, fileName);
  writeFileSync(path, content);
  return (await runInspect([path, ...options], translator)).text;
}

test.each([
  ['map.json', MAP_JSON],
  ['park.pinpunch', zipSync({ 'map.json': encodeText(MAP_JSON) })],
])('%s is reported with codes, legs, length and time', async (fileName, content) => {
  expect(JSON.parse(await inspectFile(fileName, content)).courses).toEqual([
    {
      name: 'Blue',
      codes: ['31', '32', '33'],
      legsM: [300, 400, 300, 200],
      lengthM: 1200,
      minutes: expect.closeTo(14.4),
    },
  ]);
});

test('an uncalibrated map has null lengths', async () => {
  const json = JSON.stringify(buildDocumentWithCourse({}, { metresPerPixel: null }));
  expect(JSON.parse(await inspectFile('map.json', json)).courses).toMatchObject([
    { legsM: [null, null, null, null], lengthM: null, minutes: null },
  ]);
});

test('an upper-case extension changes nothing', async () => {
  expect(await inspectFile('EVENT.PPEN', buildPpenXml())).toBe(
    await inspectFile('event.ppen', buildPpenXml()),
  );
});

test('findings include those of the course check', async () => {
  const json = JSON.stringify(buildDocumentWithCourse({ startId: null }));
  expect(JSON.parse(await inspectFile('map.json', json)).findings).toContainEqual(
    expect.stringMatching(/start/i),
  );
});

test('--html embeds the image that lies beside the map file', async () => {
  writeFileSync(join(directory, 'image-1.jpg'), 'abc');
  expect(await inspectFile('map.json', MAP_JSON, '--html', 'Blue')).toContain(
    'data:image/jpeg;base64,YWJj',
  );
});

test('--html lists the courses when the name is unknown', async () => {
  await expect(inspectFile('map.json', MAP_JSON, '--html', 'Red')).rejects.toThrow('"Blue"');
});

test('--class-set adds its courses before --iof writes them', async () => {
  const xml = await inspectFile(
    'map.json',
    JSON.stringify(buildSite()),
    '--class-set',
    '4,5,1',
    '--iof',
  );
  expect(xml.match(/<Course>/g)).toHaveLength(4);
});
