import { createExcerpt, type ExcerptLine } from './createExcerpt';

const passage = {
  before: 'INT. BOATHOUSE - DAY\n\nNets hang.\n\nANU\n',
  mine: 'We sail on Friday\n',
  theirs: 'We sail on Sunday\n',
  after: '\n',
};

function getText({ runs }: ExcerptLine): string {
  return runs.map(run => run.text).join('');
}

test('the context is the scene heading and the start of the speech', () => {
  const { context } = createExcerpt(passage, 'mine');

  expect(context.map(getText)).toEqual(['INT. BOATHOUSE - DAY', '', 'ANU']);
});

test('a line keeps its type and marks the words that differ', () => {
  expect(createExcerpt(passage, 'theirs').lines).toEqual([
    {
      type: 'dialogue',
      runs: [
        { text: 'We sail on ', isChanged: false },
        { text: 'Sunday', isChanged: true },
      ],
    },
  ]);
});

test('a side that removed the passage has no lines', () => {
  expect(createExcerpt({ ...passage, mine: '' }, 'mine').lines).toEqual([]);
});
