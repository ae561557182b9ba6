import { createImpact, createZoneImpact, IMPACT_ZONES, type Impact } from '@chalkline/domain';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent, type LayoutRectangle } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, radius } from '@/theme';
import { CourtDrawing } from './CourtDrawing';

interface CourtProps {
  impacts: readonly Impact[];
  onAdd: (impact: Impact) => void;
}

/** Fills the height of its parent. Screen readers get one action for each zone and outcome. */
export function Court({ impacts, onAdd }: CourtProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const [layout, setLayout] = useState<LayoutRectangle>();
  // Located when the finger lands and added when it lifts, so that a scroll or a swipe adds nothing.
  const touchedImpactRef = useRef<Impact>(null);

  const locateTouch = ({ nativeEvent }: GestureResponderEvent): void => {
    if (!layout) return;
    touchedImpactRef.current = createImpact(
      nativeEvent.locationX / layout.width,
      nativeEvent.locationY / layout.height,
    );
  };
  const addTouchedImpact = (): void => {
    if (touchedImpactRef.current) onAdd(touchedImpactRef.current);
    touchedImpactRef.current = null;
  };
  const actions = IMPACT_ZONES.flatMap((zone) =>
    (['in', 'out'] as const).map((outcome) => ({
      name: `${zone}-${outcome}`,
      label: t(`impacts.outcomes.${outcome}`, { zone: t(`impacts.zones.${zone}`) }),
      impact: createZoneImpact(zone, outcome === 'in'),
    })),
  );

  return (
    <Pressable
      role="img"
      aria-label={t('impacts.court')}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = actions.find(({ name }) => name === nativeEvent.actionName);
        if (action) onAdd(action.impact);
      }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
      onPressIn={locateTouch}
      onPress={addTouchedImpact}
      style={styles.court}
    >
      <View aria-hidden style={styles.drawing}>
        {layout && <CourtDrawing width={layout.width} height={layout.height} impacts={impacts} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  court: { flex: 1, borderRadius: radius.lg, backgroundColor: colors.card, overflow: 'hidden' },
  // Touches must target the Pressable, because locationX and locationY are relative to the target.
  drawing: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
  },
}));
