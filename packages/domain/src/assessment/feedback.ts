/** Index 0 is the summary level 1. */
export const ENGAGEMENT_KEYS = ['notEngaged', 'partial', 'engaged', 'exemplary'] as const;
export const ENGAGED_LEVEL = 3;

export type EngagementKey = (typeof ENGAGEMENT_KEYS)[number];

export function getEngagementKey(level: number): EngagementKey {
  const key = ENGAGEMENT_KEYS[level - 1];
  if (!key) throw new RangeError(`level=${level}, expected an integer from 1 to 4`);
  return key;
}
