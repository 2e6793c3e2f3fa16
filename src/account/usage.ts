import type { Profile } from './types';

/** The last known count, or 0 once its UTC day has passed. */
export function getAiUsedToday(profile: Profile, now = new Date()): number {
  const today = now.toISOString().slice(0, 10);
  return profile.aiUsageDate < today ? 0 : profile.aiUsedToday;
}
