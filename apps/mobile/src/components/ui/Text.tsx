import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName } from '@/theme';

export const MAX_FONT_SCALE = 1.5;
/** Above this font scale, a label no longer fits a third of a small phone's width. */
export const LARGE_FONT_SCALE = 1.15;

// A fixed line height does not shrink with the font, so text that is too tall would drop to 4 pt.
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
        props.adjustsFontSizeToFit && NATURAL_LINE_HEIGHT,
      ]}
    />
  );
}
