import type { AttendanceStatus } from '@chalkline/domain';
import type { ReactElement, ReactNode } from 'react';
import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import {
  createThemedStyles,
  getTint,
  radius,
  spacing,
  useTheme,
  type ColorName,
  type Tone,
} from '@/theme';
import { useTileSize } from './StudentGrid';

const LARGE_TILE_WIDTH = 110;
const TWO_LINE_TILE_HEIGHT = 64;

interface StudentTileProps {
  name: string;
  /** An excused or absent student is greyed out, labelled and cannot be tapped. */
  status?: AttendanceStatus;
  tone?: Tone;
  /** A short state below the name; it is also read by screen readers. */
  caption?: string;
  icon?: IconName;
  /** Tells screen readers what `tone` and `icon` show. */
  accessibilityDetail?: string;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
  /** Replaces the default content; `name` and `caption` remain its accessibility label. */
  children?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

export function StudentTile({
  name,
  status = 'present',
  tone,
  caption,
  icon,
  accessibilityDetail,
  isChecked,
  children,
  onPress,
  onLongPress,
}: StudentTileProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useLocale();
  const size = useTileSize();
  const isAvailable = status === 'present';
  const shownCaption = isAvailable ? caption : t(`common.attendance.${status}`);
  const color: ColorName = isAvailable ? (tone ?? 'text') : 'textSecondary';
  const isLarge = size.width >= LARGE_TILE_WIDTH;
  const lineCount = shownCaption && size.height < TWO_LINE_TILE_HEIGHT ? 1 : 2;
  const defaultContent = (
    <>
      <Text
        variant={isLarge ? 'strong' : 'label'}
        color={color}
        align="center"
        ellipsizeMode={lineCount === 1 ? 'middle' : 'tail'}
        maxFontSizeMultiplier={1.3}
        numberOfLines={lineCount}
        style={styles.name}
      >
        {name}
      </Text>
      {shownCaption ? (
        <Row gap="xxs" style={styles.name}>
          {icon && isAvailable && <Icon name={icon} size={14} color={color} />}
          <Text
            variant={isLarge ? 'label' : 'small'}
            color={color}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            style={styles.caption}
          >
            {shownCaption}
          </Text>
        </Row>
      ) : null}
    </>
  );
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={[name, shownCaption, isAvailable && accessibilityDetail]
        .filter(Boolean)
        .join(', ')}
      disabled={!isAvailable}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[
        styles.tile,
        size,
        tone && getTint(theme, theme.colors[tone]),
        !isAvailable && styles.unavailable,
      ]}
    >
      {isAvailable && children ? children : defaultContent}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  unavailable: {
    backgroundColor: 'transparent',
    borderColor: colors.border,
    borderStyle: 'dashed',
  },
  name: { maxWidth: '100%' },
  caption: { flexShrink: 1 },
}));
