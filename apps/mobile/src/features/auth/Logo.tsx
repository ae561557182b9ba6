import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';

/** The app icon's running track; assets/logo.svg is the same drawing. */
export function Logo(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={88} height={68} viewBox="128 214 768 596">
      <G transform="rotate(-24 512 512)" fill="none">
        <Rect
          x={162}
          y={322}
          width={700}
          height={380}
          rx={190}
          stroke={colors.accentFill}
          strokeWidth={84}
        />
        <Path d="M512 660v84" stroke={colors.text} strokeWidth={36} />
        <Rect
          x={282}
          y={442}
          width={460}
          height={140}
          rx={70}
          stroke={colors.text}
          strokeWidth={28}
        />
      </G>
    </Svg>
  );
}
