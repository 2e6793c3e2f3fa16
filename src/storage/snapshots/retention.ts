import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInWeek as WEEK,
} from 'date-fns/constants';
import type { SnapshotSummary } from '../types';

/** Below `maxAge`, the newest snapshot of each `interval` is kept. */
const RETENTION_TIERS = [
  { maxAge: HOUR, interval: 1 },
  { maxAge: 2 * DAY, interval: HOUR },
  { maxAge: 30 * DAY, interval: DAY },
  { maxAge: 365 * DAY, interval: WEEK },
];
const OLDEST_TIER_INTERVAL = 4 * WEEK;
/** How long every snapshot from before a restore, merge or deletion is kept. */
const SAFETY_SNAPSHOT_MAX_AGE = WEEK;
/** A damaged newest file must not be the only one, whatever the clock says. */
const MIN_KEPT_COUNT = 3;

type DatedSnapshot = Pick<SnapshotSummary, 'createdAt' | 'reason'>;

function isProtected({ createdAt, reason }: DatedSnapshot, now: number) {
  return (
    reason === 'named' ||
    (reason !== 'automatic' && now - createdAt < SAFETY_SNAPSHOT_MAX_AGE)
  );
}

/**
 * Returns the members of `snapshots`, which is ordered newest first, that can
 * be deleted. Recent snapshots never displace those of an earlier interval.
 */
export function selectExpiredSnapshots<Item extends DatedSnapshot>(
  snapshots: Item[],
  now: number,
): Item[] {
  const occupiedBuckets = new Set<string>();
  return snapshots.filter((snapshot, index) => {
    if (isProtected(snapshot, now)) {
      return false;
    }
    const age = now - snapshot.createdAt;
    const interval =
      RETENTION_TIERS.find(tier => age < tier.maxAge)?.interval ??
      OLDEST_TIER_INTERVAL;
    const bucket = `${interval}/${Math.floor(snapshot.createdAt / interval)}`;
    const isSuperseded = occupiedBuckets.has(bucket);
    occupiedBuckets.add(bucket);
    return isSuperseded && index >= MIN_KEPT_COUNT;
  });
}
