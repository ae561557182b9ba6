import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/theme';
import { Avatar, type AvatarProps } from './Avatar';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_ROW_HEIGHT = 56;
const VERTICAL_PADDING = 10;

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  titleColor?: ColorName;
  maxTitleLines?: number;
  leading?: ReactNode;
  /** Initials, drawn under the pressable area so that they are not part of its visible label. */
  monogram?: AvatarProps & { initials: string; size: number };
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
  maxTitleLines = 2,
  leading,
  monogram,
  trailing,
  hasChevron,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column gap="none" fill>
        <Text variant="strong" color={titleColor} numberOfLines={maxTitleLines}>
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
  const monogramWidth = monogram ? monogram.size + spacing.md : 0;
  const minHeight = Math.max(MIN_ROW_HEIGHT, (monogram?.size ?? 0) + 2 * VERTICAL_PADDING);
  const contentStyle = [styles.content, { paddingLeft: monogramWidth, minHeight }];
  return (
    <Row>
      {monogram && (
        <View style={styles.monogram}>
          <Avatar {...monogram} />
        </View>
      )}
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingVertical: VERTICAL_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  monogram: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },
  value: { maxWidth: '45%', fontSize: 16 },
});
