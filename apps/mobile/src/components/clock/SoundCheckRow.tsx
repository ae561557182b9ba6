import { getTrackDurationS, type BeepKind } from '@chalkline/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useToast } from '@/components/ToastHost';
import { Avatar, ListRow } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import type { AudioService } from '@/services/types';

const SOUND_INTERVAL_S = 1.3;

/** Plays `kinds` in turn, and resolves when they have ended or `signal` aborts. */
async function playSounds(
  audio: AudioService,
  kinds: readonly BeepKind[],
  signal: AbortSignal,
): Promise<void> {
  const beeps = kinds.map((kind, index) => ({ kind, offsetS: index * SOUND_INTERVAL_S }));
  const track = await audio.loadTrack({ title: '', beeps, mixesWithMusic: true });
  try {
    if (!signal.aborted) await track.playFrom(0);
    if (signal.aborted) return;
    await new Promise((resolve) => {
      setTimeout(resolve, getTrackDurationS(beeps) * 1000);
      signal.addEventListener('abort', resolve);
    });
  } finally {
    track.release();
  }
}

/** A list row that plays the tool's sounds, so that the teacher can set the volume. */
export function SoundCheckRow({ kinds }: { kinds: readonly BeepKind[] }): ReactElement {
  const { t } = useLocale();
  const { audio } = useServices();
  const showToast = useToast();
  const [isPlaying, setIsPlaying] = useState(false);

  const play = useEffectEvent((signal: AbortSignal) =>
    playSounds(audio, kinds, signal)
      .catch(() => showToast(t('clock.soundCheckFailed'), 'danger'))
      .then(() => signal.aborted || setIsPlaying(false)),
  );
  useEffect(() => {
    if (!isPlaying) return;
    const controller = new AbortController();
    void play(controller.signal);
    return () => controller.abort();
  }, [isPlaying]);

  return (
    <ListRow
      leading={<Avatar icon={isPlaying ? 'stop' : 'volume-high'} tone="accent" />}
      title={t(isPlaying ? 'clock.stopSoundCheck' : 'clock.soundCheck')}
      subtitle={kinds.map((kind) => t(`clock.sounds.${kind}`)).join(' · ')}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}
