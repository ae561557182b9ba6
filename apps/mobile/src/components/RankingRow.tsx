import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { RankBadge } from './RankBadge';
import { ListRow, Row } from './ui';

interface RankingRowProps {
  rank: number;
  name: string;
  /** Shown before the name, such as a team's bib. */
  icon?: ReactNode;
  detail?: string;
  value: string;
  onPress?: () => void;
}

/** One line of a ranking, inside a ListCard. */
export function RankingRow({
  rank,
  name,
  icon,
  detail,
  value,
  onPress,
}: RankingRowProps): ReactElement {
  const rankText = useLocale().formatRank(rank);
  const leading = (
    <Row>
      <Row justify="center" style={styles.rank}>
        <RankBadge rank={rank} />
      </Row>
      {icon}
    </Row>
  );
  return (
    <ListRow
      leading={leading}
      title={name}
      subtitle={detail}
      value={value}
      accessibilityLabel={[rankText, name, detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 60 } });
