import type { Locale } from '@/locales';

/** "7 or 8 in each". Returns undefined when there are fewer members than groups. */
export function formatGroupSize(
  memberCount: number,
  groupCount: number,
  { t }: Locale,
): string | undefined {
  const min = Math.floor(memberCount / groupCount);
  if (min === 0) return undefined;
  return memberCount % groupCount === 0
    ? t('savedTeams.groupSize', { size: min })
    : t('savedTeams.groupSizeRange', { min, max: min + 1 });
}
