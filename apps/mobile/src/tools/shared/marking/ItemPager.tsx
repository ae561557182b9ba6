import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { sizes, spacing } from '@/theme';

interface ItemPagerProps {
  /** States the position, such as "Step 4 of 10". */
  overline: string;
  title: string;
  index: number;
  itemCount: number;
  onChange: (index: number) => void;
  onOpenList: () => void;
}

/** Shows the current item of a sequence, between Previous and Next. */
export function ItemPager({
  overline,
  title,
  index,
  itemCount,
  onChange,
  onOpenList,
}: ItemPagerProps): ReactElement {
  const { t } = useLocale();
  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-left"
        label={t('marking.previous')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Touchable
        aria-label={`${overline}, ${title}`}
        onPress={() => onOpenList()}
        style={styles.title}
      >
        <Row gap="none">
          <Text variant="overline" color="info" style={styles.overline}>
            {overline}
          </Text>
          <Icon name="menu-down" size={18} color="info" />
        </Row>
        <Text variant="strong" align="center" numberOfLines={2}>
          {title}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('marking.next')}
        disabled={index === itemCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  overline: { flexShrink: 1 },
  title: { flex: 1, minHeight: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
