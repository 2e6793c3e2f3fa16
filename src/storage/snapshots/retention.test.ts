import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
} from 'date-fns/constants';
import type { SnapshotReason } from '../types';
import { selectExpiredSnapshots } from './retention';

const NOW = Date.UTC(2026, 5, 10, 12, 30);

function createSnapshots(ages: number[], reason: SnapshotReason = 'automatic') {
  return ages.map(age => ({ createdAt: NOW - age, reason }));
}

const recentSnapshots = createSnapshots([0, 1, 2]);

test('many recent snapshots evict no older one', () => {
  const recentAges = Array.from({ length: 500 }, (_, index) => index * 1000);
  const snapshots = createSnapshots([...recentAges, 3 * HOUR, DAY, 400 * DAY]);
  expect(selectExpiredSnapshots(snapshots, NOW)).toEqual([]);
});

test.each([3 * HOUR, 10 * DAY, 100 * DAY, 1000 * DAY])(
  'only the newest snapshot of an interval is kept at age %i',
  age => {
    const [newer, older] = createSnapshots([age, age + 1000]);
    expect(
      selectExpiredSnapshots([...recentSnapshots, newer, older], NOW),
    ).toEqual([older]);
  },
);

test('named snapshots never expire', () => {
  const named = createSnapshots([1000 * DAY, 1000 * DAY + 1], 'named');
  expect(selectExpiredSnapshots([...recentSnapshots, ...named], NOW)).toEqual(
    [],
  );
});

test('every snapshot from before a merge is kept for a week', () => {
  const merges = createSnapshots([6 * DAY, 6 * DAY + 1], 'beforeMerge');
  expect(selectExpiredSnapshots([...recentSnapshots, ...merges], NOW)).toEqual(
    [],
  );
});
