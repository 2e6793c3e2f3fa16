import { TaskCancelledError } from './task';
import { layOutScript } from './layOutScript';
import {
  DEFAULT_OPTIONS,
  getLineTexts,
  layOut,
  layOutTexts,
  testFonts,
} from './testing/layOut';
import { FontLibrary } from './fonts/FontLibrary';

describe('elements', () => {
  it('prints no section, synopsis or note', async () => {
    const pages = await layOutTexts('# Act\n\n= Plan\n\n[[Note]]\n\nDust.');

    expect(pages).toEqual([['Dust.']]);
  });

  it('prints a scene heading in bold capitals, two lines down', async () => {
    const { pages } = await layOut('Dust.\n\nint. mill - day');
    const [action, heading] = pages[0].lines;

    expect(heading.runs).toMatchObject([
      { text: 'INT. MILL - DAY', bold: true },
    ]);
    expect(heading.y - action.y).toBe(36);
  });

  it('keeps emphasis across a line break', async () => {
    const { pages } = await layOut(`NILA\n${'a'.repeat(30)} *one two three*`);

    expect(pages[0].lines[2].runs).toMatchObject([
      { text: 'two three', italic: true },
    ]);
  });

  it('keeps the extra blank lines before action', async () => {
    const { pages } = await layOut('One.\n\n\n\nTwo.');

    expect(pages[0].lines.map(line => line.y)).toEqual([72, 120]);
  });

  it('aligns a right-to-left paragraph with the right margin', async () => {
    const [line] = (await layOut('מטבח קטן.')).pages[0].lines;

    expect(line.direction).toBe('rtl');
    expect(line.x + line.width).toBe(535);
  });

  it.each([
    ['OK, אני באה עכשיו!', 'rtl'],
    ['INT. מטבח - לילה', 'rtl'],
    ['The sign reads שלום.', 'ltr'],
  ])(
    'sets %s in the direction of most of its letters',
    async (text, direction) => {
      expect((await layOut(text)).pages[0].lines[0].direction).toBe(direction);
    },
  );

  it.each(['.מטבח - לילה', `INT. ${'A'.repeat(56)}`])(
    'keeps the right scene number clear of the heading %s',
    async source => {
      const { pages } = await layOut(source, { includeSceneNumbers: true });
      const [, rightNumber, heading] = pages[0].lines;

      expect(rightNumber.x).toBeGreaterThan(heading.x + heading.width);
    },
  );

  it('numbers scenes in both margins, keeping a typed number', async () => {
    const pages = await layOutTexts('INT. A #7B#\n\nINT. B', {
      includeSceneNumbers: true,
    });

    expect(pages).toEqual([['7B', '7B', 'INT. A', '2', '2', 'INT. B']]);
  });

  it('numbers the pages from the second', async () => {
    const { pages } = await layOut('One.\n\n===\n\nTwo.', {
      includeTitlePage: true,
    });
    const labels = pages.map(
      page => page.lines.find(line => line.kind === 'pageNumber')?.runs[0].text,
    );

    expect(labels).toEqual([undefined, undefined, '2.']);
  });
});

describe("(CONT'D)", () => {
  it.each([
    ['resumes after action', 'ANU\nNo.\n\nRain.\n\nANU\nYes.', "ANU (CONT'D)"],
    ['has typed it', "ANU\nNo.\n\nRain.\n\nANU (cont'd)\nYes.", "ANU (cont'd)"],
    ['is in a new scene', 'ANU\nNo.\n\nINT. MILL\n\nANU\nYes.', 'ANU'],
    ['is a voice-over', 'ANU\nNo.\n\nRain.\n\nANU (V.O.)\nYes.', 'ANU (V.O.)'],
    ['has a Tamil name', '@மீரா\nNo.\n\nRain.\n\n@மீரா\nYes.', "மீரா (CONT'D)"],
  ])('when the speaker %s', async (_name, source, expectedCue) => {
    const [lines] = await layOutTexts(source);

    expect(lines.at(-2)).toBe(expectedCue);
  });
});

describe('title page', () => {
  it('prints the fields and is not counted', async () => {
    const layout = await layOut(
      'Title: Salt\nCredit: by\nAuthor: Anu\nContact: Chennai\n\nDust.',
      { includeTitlePage: true },
    );

    expect(getLineTexts(layout.pages[0]).filter(Boolean)).toEqual([
      'SALT',
      'by',
      'Anu',
      'Chennai',
    ]);
    expect(layout.pageCount).toBe(1);
  });

  it('is the only page of an empty script, even when it is off', async () => {
    const pages = await layOutTexts('', { fallbackTitle: 'Salt' });

    expect(pages).toEqual([['SALT']]);
  });

  it('continues on another page when its fields overflow', async () => {
    const pages = await layOutTexts(`Notes:\n${'    line\n'.repeat(70)}`);

    expect(pages).toHaveLength(2);
    expect(pages.flat().filter(text => text === 'line')).toHaveLength(70);
  });
});

describe('fonts', () => {
  it('reports each printed character that no font has', async () => {
    const layout = await layOut('ሰ and ሰ\u200b\n\n[[ᚠ]]');

    expect(layout.missingCharacters).toEqual(['ሰ']);
  });

  it('reads no font for Latin text', async () => {
    const readAsset = jest.fn();

    await layOutScript(
      'Zoë’s café.',
      DEFAULT_OPTIONS,
      new FontLibrary(readAsset),
    );

    expect(readAsset).not.toHaveBeenCalled();
  });
});

describe('task', () => {
  it('reports completion', async () => {
    const onProgress = jest.fn();

    await layOutScript('Dust.', DEFAULT_OPTIONS, testFonts, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('rejects when it is cancelled', async () => {
    const controller = new AbortController();

    const layout = layOutScript('Dust.', DEFAULT_OPTIONS, testFonts, {
      signal: controller.signal,
    });
    controller.abort();

    await expect(layout).rejects.toBeInstanceOf(TaskCancelledError);
  });
});
