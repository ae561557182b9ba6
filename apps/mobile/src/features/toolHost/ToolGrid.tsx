import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { applyOpacity, createThemedStyles, radius, sizes, spacing, useTheme } from '@/theme';
import { TOOLS } from '@/tools/registry';
import type { ToolDefinition } from '@/tools/types';

const TILE_MARGIN = 3;

export function ToolGrid({ onSelect }: { onSelect: (tool: ToolDefinition) => void }): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const phoneColumnCount = fontScale > 1.15 ? 3 : 4;
  const columnCount = width >= sizes.contentMaxWidth ? 6 : phoneColumnCount;
  return (
    <View style={styles.grid}>
      {TOOLS.map((tool) => (
        <View
          key={tool.id}
          style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
        >
          <Touchable
            aria-label={tool.getName(locale)}
            onPress={() => onSelect(tool)}
            style={styles.tile}
          >
            <LinearGradient
              colors={[applyOpacity(colors[tool.tone], 0.18), applyOpacity(colors[tool.tone], 0)]}
              style={StyleSheet.absoluteFill}
            />
            <Icon name={tool.icon} size={28} color={tool.tone} />
            <Text
              variant="small"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {tool.getName(locale)}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  cell: { padding: TILE_MARGIN },
  tile: {
    minHeight: 76,
    gap: spacing.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  label: { letterSpacing: -0.2 },
}));
