import { FountainDocument } from '../fountain';
import { appendHeading } from './appendHeading';
import type { Beat } from './beat';
import { createBeat, indexHeadings } from './testing/fixtures';

const REPEATED = 'INT. CAR - DAY\n\nEXT. ROAD - DAY\n\nINT. CAR - DAY\n';

function findOffset(text: string, fields: Partial<Beat>) {
  return indexHeadings(text).findHeading(createBeat(fields))?.item.from;
}

describe('anchors', () => {
  test('an anchor matches the first identical heading', () => {
    expect(findOffset(REPEATED, { sceneAnchor: 'INT. CAR - DAY' })).toBe(0);
  });

  test('an explicit link keeps a later occurrence', () => {
    const { anchor } = indexHeadings(REPEATED).headings[2];

    expect(findOffset(REPEATED, anchor)).toBe(REPEATED.lastIndexOf('INT.'));
  });

  test('a vanished occurrence falls back to the first', () => {
    const anchor = { sceneAnchor: 'INT. CAR - DAY', anchorOccurrence: 2 };

    expect(findOffset(REPEATED, anchor)).toBe(0);
  });

  test('a renamed heading is a broken link', () => {
    const beat = createBeat({ sceneAnchor: 'INT. CAR - NIGHT' });

    expect(indexHeadings(REPEATED).resolveLink(beat).status).toBe('broken');
  });

  test.each([
    ['CAF\u00c9', 'CAFE\u0301'],
    ['\u0b95\u0bc7\u0bbeவில்', '\u0b95\u0bcbவில்'],
  ])('%s equals its canonical equivalent', (heading, sceneAnchor) => {
    expect(findOffset(`.${heading}\n`, { sceneAnchor })).toBe(0);
  });

  test('numbering a scene keeps its link', () => {
    expect(findOffset('INT. CAR #4A#\n', { sceneAnchor: 'INT. CAR' })).toBe(0);
  });

  test('an act links to a section, not to a scene of the same text', () => {
    const fields = { kind: 'act', sceneAnchor: 'STORM' } as const;

    expect(findOffset('.STORM\n\n# STORM\n', fields)).toBe(8);
  });

  test('a long anchor is cut between graphemes', () => {
    const [{ anchor }] = indexHeadings(`.அ${'கா'.repeat(2_000)}\n`).headings;

    expect(anchor.sceneAnchor).toMatch(/^அ(?:கா)+$/);
  });

  test('a heading longer than the anchor limit can be linked', () => {
    const text = `INT. ${'A'.repeat(2_000)}\n`;

    expect(findOffset(text, indexHeadings(text).headings[0].anchor)).toBe(0);
  });
});

describe('appendHeading', () => {
  test.each([
    ['', 'scene', 'int. car - day', 'INT. CAR - DAY\n\n'],
    ['Rain.', 'scene', 'Sold twice', 'Rain.\n\n.SOLD TWICE\n\n'],
    ['Rain.\n', 'scene', 'கோவில்', 'Rain.\n\n.கோவில்\n\n'],
    ['Rain.\n\n', 'act', 'Departure', 'Rain.\n\n# Departure\n\n'],
    ['ANU\nHello.', 'chapter', 'Night', 'ANU\nHello.\n\n## Night\n\n'],
  ] as const)('after %j adds the %s %j', (text, kind, title, expected) => {
    const document = FountainDocument.parse(text);

    const insertion = appendHeading(document, kind, title);

    expect(insertion?.changes.apply(document.text).toString()).toBe(expected);
  });

  test('links to the new heading when an identical one exists', () => {
    const document = FountainDocument.parse(REPEATED);

    const insertion = appendHeading(document, 'scene', 'INT. CAR - DAY');

    expect(insertion?.heading.anchor.anchorOccurrence).toBe(2);
  });

  test.each(['', '...'])('refuses the scene heading %j', title => {
    const document = FountainDocument.parse(REPEATED);

    expect(appendHeading(document, 'scene', title)).toBeNull();
  });
});
