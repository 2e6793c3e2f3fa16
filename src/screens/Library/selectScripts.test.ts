import type { ScriptMetadata } from '../../storage/types';
import { findUnusedTitle, searchScripts, sortScripts } from './selectScripts';

function createScripts(titles: string[]): ScriptMetadata[] {
  return titles.map((title, index) => ({
    id: String(index),
    title,
    createdAt: index,
    updatedAt: index,
    deletedAt: null,
    pageCount: null,
    syncState: 'local',
  }));
}

function getTitles(scripts: ScriptMetadata[]): string[] {
  return scripts.map(script => script.title);
}

test.each([
  [['apple', 'Éclair', 'Zebra']],
  [['Episode 2', 'Episode 10']],
  [['கடல்', 'நதி', 'பனி', 'னகரம்']],
  [['אור', 'בית', 'גשם']],
])('titles sort as %j', expectedTitles => {
  const scripts = createScripts([...expectedTitles].reverse());
  expect(getTitles(sortScripts(scripts, 'name'))).toEqual(expectedTitles);
});

test('the last edited script is first', () => {
  const scripts = createScripts(['Old', 'New']);
  expect(getTitles(sortScripts(scripts, 'edited'))).toEqual(['New', 'Old']);
});

test.each([
  ['Night Train', ' TRAIN '],
  ['கொடி', 'கொ'.normalize('NFD')],
])('%s is found by %j', (title, query) => {
  const scripts = createScripts([title, 'Other']);
  expect(getTitles(searchScripts(scripts, query))).toEqual([title]);
});

test('findUnusedTitle skips the titles in use', () => {
  const scripts = createScripts(['Draft 1', 'Draft 2']);
  expect(findUnusedTitle(scripts, number => `Draft ${number}`)).toBe('Draft 3');
});
