import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import type { ClockControls } from '@/hooks/useClock';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';

/** Says why the clock's sounds may not be heard: another device, an interruption or a muted phone. */
export function SoundBanner({ clock }: { clock: ClockControls }): ReactElement | null {
  const { t } = useLocale();
  const { volume } = useServices();
  const [isMuted, setIsMuted] = useState(false);
  const isInterrupted = useAppSelector((state) => state.soundInterruptions.includes(clock.clockId));
  useEffect(() => volume.subscribe(setIsMuted), [volume]);

  if (clock.isRemote) {
    return (
      <Banner
        tone="info"
        icon="cellphone-sound"
        message={t('clock.remote')}
        action={{ label: t('clock.playHere'), onPress: clock.playHere }}
      />
    );
  }
  if (isInterrupted) {
    return <Banner tone="danger" icon="volume-off" message={t('clock.interrupted')} />;
  }
  return isMuted ? <Banner icon="volume-off" message={t('clock.muted')} /> : null;
}
