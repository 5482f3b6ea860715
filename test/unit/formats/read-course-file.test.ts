import fc from 'fast-check';

import { serialiseMapFile } from '@/core/document/map-file';
import { buildPpenXml, IOF2_XML, IOF3_XML } from '@/test/fixtures/course-files';
import {
  getRefusalMessage,
  importDocument,
  summariseCourses,
  translator,
} from '@/test/support/course-import';

const FORMATS = [
  ['IOF XML 3.0', IOF3_XML],
  ['IOF XML 2.0.3', IOF2_XML],
  ['Purple Pen', buildPpenXml()],
];

const encodeUtf16 = (xml) => Buffer.from(`\uFEFF${xml.replace('UTF-8', 'UTF-16')}`, 'utf16le');

const VARIANTS = [
  ['no change', (xml) => xml],
  ['a byte-order mark', (xml) => `\uFEFF${xml}`],
  ['UTF-16 LE', encodeUtf16],
  ['UTF-16 BE', (xml) => encodeUtf16(xml).swap16()],
  ['declared Latin-1', (xml) => Buffer.from(xml.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['CRLF line ends', (xml) => xml.replaceAll('\n', '\r\n')],
  [
    'namespace prefixes',
    (xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1ns:').replace('xmlns=', 'xmlns:ns='),
  ],
  ['comments', (xml) => xml.replace(/<\//g, '<!-- <a> --></')],
  [
    'padded values',
    (xml) => xml.replace(/>([^<\s]+)</g, '>\n $1 <').replace(/ ([xy])="(.*?)"/g, ' $1=" $2 "'),
  ],
  ['decimal commas', (xml) => xml.replaceAll('.5"', ',5"')],
  ['character references', (xml) => xml.replace('Été', '&#201;t&#xE9;')],
  ['CDATA', (xml) => xml.replace('Été', '<![CDATA[Été]]>')],
];

describe.each(FORMATS)('%s', (_format, xml) => {
  test.each(VARIANTS)('gives the expected course with %s', (_variant, transform) => {
    expect(summariseCourses(importDocument(transform(xml)))).toEqual([
      { name: 'Été', codes: ['31', '32'], lengthM: 1000 },
    ]);
  });

  test('a truncated file is reported as cut off', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: xml.length - 1 }), (length) => {
        expect(getRefusalMessage(xml.slice(0, length))).toMatch('cut off');
      }),
      { seed: 1 },
    );
  });

  test('a mutated file gives either a specific message or a map that can be saved', () => {
    const tokens = xml.split(/([<>"\n])/);
    const valueIndices = tokens.flatMap((token, index) => (/^[\w.]+$/.test(token) ? index : []));
    const replacements = [
      '',
      '0',
      '1',
      '2',
      '-1',
      '31',
      '1e7',
      '1e999',
      'NaN',
      '1e-300',
      'constructor',
      '__proto__',
      '&amp;',
    ];
    const mutations = fc.array(
      fc.tuple(fc.constantFrom(...valueIndices), fc.constantFrom(...replacements)),
      { minLength: 1, maxLength: 3 },
    );
    fc.assert(
      fc.property(mutations, (changes) => {
        const mutatedXml = Object.assign([...tokens], Object.fromEntries(changes)).join('');
        const message = getRefusalMessage(mutatedXml);
        expect(message).not.toBe(translator.t('common.unexpectedError'));
        if (message === null)
          expect(() => serialiseMapFile(importDocument(mutatedXml))).not.toThrow();
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

const manyControls = Array.from(
  { length: 2001 },
  (_, index) => `<Control><Id>c${index}</Id><MapPosition x="1" y="1"/></Control>`,
);

test.each([
  ['a result list', '<ResultList iofVersion="3.0"/>', 'IOF result list'],
  ['an OCAD map', Buffer.from([0xad, 0x0c, 0, 0, 12, 0]), 'In OCAD, export'],
  ['a PDF', '%PDF-1.7', 'This is a PDF'],
  ['a Mapper map', '<map xmlns="http://openorienteering.org/apps/mapper/xml/v2"/>', 'Mapper map'],
  ['an image', 'GIF89a', 'This is an image'],
  ['plain text', 'code;x;y', 'not a course file'],
  ['an empty file', '', 'is empty'],
  ['mismatched tags', IOF3_XML.replace('</Scale>', '</Scales>'), 'damaged at line 6'],
  ['a word for a number', IOF3_XML.replace('x="40.5"', 'x="east"'), '“east” where “MapPosition x”'],
  ['an unknown encoding', IOF3_XML.replace('UTF-8', 'EBCDIC'), '“EBCDIC”'],
  [
    'codes with no positions',
    IOF3_XML.replace(/<MapPosition .*?>/g, ''),
    'without their positions',
  ],
  [
    'entity declarations',
    '<!DOCTYPE a [<!ENTITY b "b"><!ENTITY c "&b;&b;">]><a>&c;</a>',
    'XML entities',
  ],
  ['an oversize file', IOF3_XML + ' '.repeat(5e6), 'larger than 5 MB'],
  [
    'too many controls',
    IOF3_XML.replace('</Map>', `</Map>${manyControls.join('')}`),
    'more than 2000 controls',
  ],
  ['deep nesting', '<a>'.repeat(5000) + '</a>'.repeat(5000), 'damaged'],
])('the refusal of %s names the cause', (_kind, content, expected) => {
  expect(getRefusalMessage(content)).toMatch(expected);
});
