import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { createThemedStyles, getTint, radius, spacing, useTheme, type Tone } from '@/theme';

const CELL_PADDING = 3;
const MIN_WIDTH_FOR_FIVE_COLUMNS = 520;

interface ControlTileProps {
  code: string;
  caption?: string;
  /** Read by screen readers in place of the code and the caption. */
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function ControlGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

/** One control inside a ControlGrid. */
export function ControlTile({
  code,
  caption,
  label,
  icon,
  tone,
  isChecked,
  onPress,
}: ControlTileProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.cell, { width: width >= MIN_WIDTH_FOR_FIVE_COLUMNS ? '20%' : '25%' }]}>
      <Touchable
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        aria-label={label}
        onPress={onPress}
        style={[styles.tile, tone && getTint(theme, theme.colors[tone])]}
      >
        <Row gap="xxs" style={styles.line}>
          {icon && <Icon name={icon} size={14} color={tone} />}
          <Text
            variant="value"
            color={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.code}
          >
            {code}
          </Text>
        </Row>
        {caption ? (
          <Text
            variant="small"
            color={tone ?? 'textSecondary'}
            align="center"
            style={styles.caption}
          >
            {caption}
          </Text>
        ) : null}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    minHeight: 56,
    padding: spacing.xxs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { maxWidth: '100%' },
  code: { flexShrink: 1 },
  caption: { letterSpacing: -0.3 },
}));
