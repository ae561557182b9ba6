import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Column, Text, Touchable } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import type { ClockControls } from '@/hooks/useClock';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { createThemedStyles, getTint, radius, spacing, useTheme } from '@/theme';

const PROBLEM_STYLES = {
  remote: { tone: 'info', icon: 'cellphone-sound' },
  interrupted: { tone: 'danger', icon: 'volume-off' },
  muted: { tone: 'warning', icon: 'volume-off' },
} as const;

/** Returns why the clock's sounds may not be heard. */
function useSoundProblem(clock: ClockControls): keyof typeof PROBLEM_STYLES | null {
  const { volume } = useServices();
  const [isMuted, setIsMuted] = useState(false);
  const isInterrupted = useAppSelector((state) => state.soundInterruptions.includes(clock.clockId));
  useEffect(() => volume.subscribe(setIsMuted), [volume]);
  if (clock.isRemote) return 'remote';
  if (isInterrupted) return 'interrupted';
  return isMuted ? 'muted' : null;
}

export function SoundBanner({ clock }: { clock: ClockControls }): ReactElement | null {
  const { t } = useLocale();
  const problem = useSoundProblem(clock);
  if (!problem) return null;
  const action =
    problem === 'remote' ? { label: t('clock.playHere'), onPress: clock.playHere } : undefined;
  return <Banner {...PROBLEM_STYLES[problem]} message={t(`clock.${problem}`)} action={action} />;
}

/** The SoundBanner of a screen with student tiles: as its `titleOverlay`, it moves no tile. */
export function SoundTitleOverlay({ clock }: { clock: ClockControls }): ReactElement | null {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useLocale();
  const problem = useSoundProblem(clock);
  if (!problem) return null;
  const { tone } = PROBLEM_STYLES[problem];
  return (
    <Touchable
      role={problem === 'remote' ? 'button' : 'alert'}
      onPress={problem === 'remote' ? clock.playHere : undefined}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Column fill justify="center" style={[styles.notice, getTint(theme, theme.colors[tone])]}>
        <Text variant="small" color={tone} numberOfLines={2} adjustsFontSizeToFit>
          {t(`clock.short.${problem}`)}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { backgroundColor: colors.background },
  notice: { paddingHorizontal: spacing.sm, borderRadius: radius.md, borderWidth: 1 },
}));
