import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: FlexProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: FlexProps): ReactElement {
  return <Column gap={gap} align={align} {...props} style={[{ flexDirection: 'row' }, style]} />;
}
