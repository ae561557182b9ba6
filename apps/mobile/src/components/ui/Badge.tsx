import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTint, radius, useTheme, type Tone } from '@/theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const theme = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, getTint(theme, theme.colors[tone])]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text variant="small" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
