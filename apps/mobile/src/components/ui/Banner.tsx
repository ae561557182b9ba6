import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTint, radius, sizes, spacing, useTheme, type Tone } from '@/theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: BannerProps): ReactElement {
  const theme = useTheme();
  return (
    <Row role="alert" gap="md" style={[styles.banner, getTint(theme, theme.colors[tone])]}>
      <Icon name={icon} size={20} color={tone} />
      <Text variant="caption" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label">{action.label}</Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.md, borderWidth: 1 },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
});
