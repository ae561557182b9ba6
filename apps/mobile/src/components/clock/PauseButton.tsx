import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui';
import type { ClockControls } from '@/hooks/useClock';
import { useLocale } from '@/hooks/useLocale';
import { sizes } from '@/theme';

interface PauseButtonProps {
  clock: ClockControls;
  /** A square button, for a footer that holds two others. */
  isIconOnly?: boolean;
}

/** Pauses a running clock, or resumes a paused one. */
export function PauseButton({ clock, isIconOnly }: PauseButtonProps): ReactElement {
  const { t } = useLocale();
  const props =
    clock.status === 'paused'
      ? ({ icon: 'play', label: t('common.resume'), onPress: clock.resume } as const)
      : ({ icon: 'pause', label: t('common.pause'), onPress: clock.pause } as const);
  if (isIconOnly) return <IconButton {...props} size={sizes.button} disabled={clock.isStarting} />;
  return <Button {...props} fill isLoading={clock.isStarting} />;
}
