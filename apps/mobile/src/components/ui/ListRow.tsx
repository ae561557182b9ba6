import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/theme';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Replaces the label made of the texts, when `leading` or `trailing` carries meaning. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  titleColor,
  leading,
  trailing,
  hasChevron,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column gap="none" fill>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant="value" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  value: { maxWidth: '45%', fontSize: 16 },
});
