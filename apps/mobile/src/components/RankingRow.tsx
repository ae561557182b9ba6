import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RankBadge } from './RankBadge';
import { ListRow, Row } from './ui';

interface RankingRowProps {
  rank: number;
  name: string;
  detail?: string;
  value: string;
  onPress?: () => void;
}

/** One line of a ranking, inside a ListCard. */
export function RankingRow({ rank, name, detail, value, onPress }: RankingRowProps): ReactElement {
  const badge = (
    <Row justify="center" style={styles.rank}>
      <RankBadge rank={rank} />
    </Row>
  );
  return <ListRow leading={badge} title={name} subtitle={detail} value={value} onPress={onPress} />;
}

const styles = StyleSheet.create({ rank: { minWidth: 60 } });
