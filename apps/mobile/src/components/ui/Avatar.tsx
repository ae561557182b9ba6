import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, radius, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface AvatarProps {
  icon?: IconName;
  initials?: string;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

/** A decorative tinted shape that holds an icon or initials. */
export function Avatar({
  icon,
  initials,
  tone = 'neutral',
  size = 40,
  shape = 'square',
}: AvatarProps): ReactElement {
  const theme = useTheme();
  const borderRadius = shape === 'circle' ? radius.pill : size * 0.28;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        getTint(theme, theme.colors[tone]),
        { width: size, height: size, borderRadius },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.55} color={tone} />
      ) : (
        <Text variant={size > 44 ? 'heading' : 'label'} color={tone} allowFontScaling={false}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
