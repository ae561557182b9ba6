import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Avatar, Card, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { spacing } from '@/theme';

/** The width of a character of semibold Inter relative to the font size, with a margin for wide ones. */
const CHARACTER_WIDTH_RATIO = 0.6;
const CARD_HEIGHT_RATIO = 0.36;
const LINE_HEIGHT_RATIO = 1.15;

/** Puts each part of a long name on its own line. An initial stays with the part before it. */
function splitName(name: string): string[] {
  return name
    .replace(/(-| )(?=[^ ]{3})/g, '$1\n')
    .split('\n')
    .map((line) => line.trim());
}

interface DrawnNameProps {
  /** Undefined before the first draw. */
  name: string | undefined;
  /** False for the names that pass during the animation. */
  isFinal: boolean;
}

/** Shows a name as large as the screen allows, to be read from across a gym. */
export function DrawnName({ name, isFinal }: DrawnNameProps): ReactElement {
  const { t } = useLocale();
  const window = useWindowDimensions();
  const height = window.height * CARD_HEIGHT_RATIO;
  if (name === undefined) {
    return (
      <Card style={[styles.card, { height }]}>
        <Avatar icon="dice-5-outline" tone="team" size={72} />
        <Text variant="title">{t('draw.prompt')}</Text>
      </Card>
    );
  }
  const lines = splitName(name);
  const maxLineLength = Math.max(...lines.map((line) => line.length));
  const fontSize = Math.floor(
    Math.min(
      (window.width - 2 * spacing.xl) / (maxLineLength * CHARACTER_WIDTH_RATIO),
      height / (lines.length + 0.5) / LINE_HEIGHT_RATIO,
    ),
  );
  return (
    <Card aria-live="polite" tone={isFinal ? 'team' : undefined} style={[styles.card, { height }]}>
      <Animated.View
        key={isFinal ? name : 'animation'}
        aria-hidden={!isFinal}
        entering={isFinal ? ZoomIn.duration(160) : undefined}
      >
        <Text
          role="heading"
          aria-label={name}
          variant="largeTitle"
          color={isFinal ? 'text' : 'textSecondary'}
          align="center"
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={lines.length}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
        >
          {lines.join('\n')}
        </Text>
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, alignItems: 'center', justifyContent: 'center' },
});
