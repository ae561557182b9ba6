import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';
import type { DragControls, MemberDrag, Point } from './useMemberDrag';

// A vertical swipe on a name scrolls the screen. A drag starts from the handle in any direction,
// and from the name after a sideways move or a long press.
const HANDLE_ACTIVATION: PanGestureConfig = { minDistance: 2 };
const SIDEWAYS_ACTIVATION: PanGestureConfig = { activeOffsetX: [-12, 12], failOffsetY: [-12, 12] };
const LONG_PRESS_ACTIVATION: PanGestureConfig = { activateAfterLongPress: 350 };

/** The tray can appear under a finger that has not moved, which must not count as a drop. */
const MIN_DROP_DISTANCE = 12;
const PREVIEW_WIDTH = 160;

function buildDragConfig(
  activation: PanGestureConfig,
  entry: RosterEntry,
  { pointer, start, hover, drop }: DragControls,
): PanGestureConfig {
  const startDrag = (): void => start(entry);
  const endDrag = (point: Point | null): void => drop(entry, point);
  return {
    ...activation,
    onActivate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      pointer.set({ x, y });
      scheduleOnRN(startDrag);
    },
    onUpdate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      pointer.set({ x, y });
      scheduleOnRN(hover, { x, y });
    },
    onDeactivate: ({ absoluteX: x, absoluteY: y, translationX, translationY, canceled }) => {
      'worklet';
      const isDrop = !canceled && Math.hypot(translationX, translationY) >= MIN_DROP_DISTANCE;
      scheduleOnRN(endDrag, isDrop ? { x, y } : null);
    },
  };
}

interface MemberRowProps {
  entry: RosterEntry;
  isSelected: boolean;
  isDragged: boolean;
  dragControls: DragControls;
  onPress: (entry: RosterEntry) => void;
}

export const MemberRow = memo(function MemberRow({
  entry,
  isSelected,
  isDragged,
  dragControls,
  onPress,
}: MemberRowProps) {
  const styles = useStyles();
  const handleGesture = usePanGesture(buildDragConfig(HANDLE_ACTIVATION, entry, dragControls));
  const nameGesture = useCompetingGestures(
    usePanGesture(buildDragConfig(SIDEWAYS_ACTIVATION, entry, dragControls)),
    usePanGesture(buildDragConfig(LONG_PRESS_ACTIVATION, entry, dragControls)),
  );
  return (
    <View style={[styles.row, isSelected && styles.selected, isDragged && styles.dragged]}>
      <GestureDetector gesture={nameGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.nameArea}>
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onPress(entry)}
            style={styles.name}
          >
            <Text variant="strong" numberOfLines={2} style={styles.nameText}>
              {entry.name}
            </Text>
          </Touchable>
        </View>
      </GestureDetector>
      <GestureDetector gesture={handleGesture}>
        <View aria-hidden testID="drag-handle" collapsable={false} style={styles.handle}>
          <Icon name="drag-vertical" size={20} color="textSecondary" />
        </View>
      </GestureDetector>
    </View>
  );
});

/** An excused or absent student who remains a member for the sessions to come. */
export function UnavailableMemberRow({ entry }: { entry: RosterEntry }): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View accessible aria-disabled style={[styles.row, styles.unavailable]}>
      <View style={[styles.nameArea, styles.name]}>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {entry.name}
        </Text>
        <Text variant="small" color="textSecondary">
          {t(`common.attendance.${entry.status}`)}
        </Text>
      </View>
    </View>
  );
}

/** The dragged name, drawn just above the finger so that it stays readable. */
export function DragPreview({ name, drag }: { name: string; drag: MemberDrag }): ReactElement {
  const styles = useStyles();
  const { containerOrigin } = drag;
  const { pointer } = drag.controls;
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - containerOrigin.get().x },
      { translateY: pointer.get().y - containerOrigin.get().y },
      { rotate: '-3deg' },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.row, styles.selected, styles.preview, position]}>
      <Text variant="strong" numberOfLines={1}>
        {name}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  selected: { borderColor: colors.accentFill },
  dragged: { borderColor: colors.border, borderStyle: 'dashed', backgroundColor: 'transparent' },
  unavailable: {
    borderWidth: 1,
    borderColor: colors.border,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
  nameArea: { flex: 1, marginVertical: -2 },
  name: { minHeight: sizes.target, paddingLeft: spacing.sm, justifyContent: 'center' },
  nameText: { lineHeight: 18 },
  handle: { width: 36, alignItems: 'center', justifyContent: 'center' },
  preview: {
    position: 'absolute',
    top: -sizes.target - spacing.md,
    left: -PREVIEW_WIDTH / 2,
    width: PREVIEW_WIDTH,
    height: sizes.target,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 8px 20px ${colors.backdrop}`,
    pointerEvents: 'none',
  },
}));
