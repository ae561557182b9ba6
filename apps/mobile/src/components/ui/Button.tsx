import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getTint, radius, sizes, spacing, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { LARGE_FONT_SCALE, MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const MAX_FILL_FONT_SCALE = 1.3;

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccentFill',
  secondary: 'text',
  danger: 'danger',
  link: 'accent',
};

export interface ButtonProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
  isLoading?: boolean;
  isCompact?: boolean;
  /** Shares the width of the enclosing row. */
  fill?: boolean;
}

export function Button({
  label,
  detail,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  disabled,
  isLoading,
  isCompact,
  fill,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const backgrounds: Record<ButtonVariant, string | undefined> = {
    primary: colors.accentFill,
    secondary: colors.control,
    danger: getTint(theme, colors.danger).backgroundColor,
    link: undefined,
  };
  const shownVariant = disabled && variant === 'primary' ? 'secondary' : variant;
  const labelColor = LABEL_COLORS[shownVariant];
  const { fontScale } = useWindowDimensions();
  // Large text needs the icon's space in a button that shares its row.
  const showsIcon = !isLoading && !(fill && fontScale > LARGE_FONT_SCALE);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? (detail ? `${label} ${detail}` : label)}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: backgrounds[shownVariant] },
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        fill && styles.fill,
        disabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && showsIcon && <Icon name={icon} size={20} color={labelColor} />}
      <View style={styles.label}>
        <Text
          variant="strong"
          color={labelColor}
          align={detail ? undefined : 'center'}
          maxFontSizeMultiplier={fill ? MAX_FILL_FONT_SCALE : MAX_FONT_SCALE}
          numberOfLines={detail ? 1 : 2}
          style={!isCompact && variant !== 'link' && styles.largeLabel}
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color={labelColor} numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.target },
  link: { minHeight: sizes.target, minWidth: sizes.target, paddingHorizontal: 0, gap: spacing.xs },
  fill: { flex: 1 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16 },
});
