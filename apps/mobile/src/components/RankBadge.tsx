import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { Badge } from './ui';

export function RankBadge({ rank }: { rank: number }): ReactElement {
  const label = useLocale().formatRank(rank);
  return rank === 1 ? (
    <Badge label={label} tone="warning" icon="trophy" />
  ) : (
    <Badge label={label} />
  );
}
