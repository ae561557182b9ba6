import { AppState } from 'react-native';
import { addSilentListener, addVolumeListener, getVolume } from 'react-native-volume-manager';
import type { VolumeMonitor } from '../types';

// iOS reports its silent switch once and then on change only, so the value outlives a subscription.
let isSilentSwitchOn = false;

/** Android's ringer mode is ignored, because it does not mute media. */
export const deviceVolume: VolumeMonitor = {
  subscribe(listener) {
    let volume = 1;
    let isSubscribed = true;
    const notifyListener = (): void => {
      if (isSubscribed) listener(isSilentSwitchOn || volume === 0);
    };
    const setVolume = (result: { volume: number; type?: string }): void => {
      // Android reports every stream; iOS has one, with no type.
      if (result.type && result.type !== 'music') return;
      volume = result.volume;
      notifyListener();
    };
    const subscriptions = [
      addVolumeListener(setVolume),
      addSilentListener(({ isMuted }) => {
        isSilentSwitchOn = isMuted;
        notifyListener();
      }),
      // Android sends no volume event while the app is in the background.
      AppState.addEventListener('change', () => void getVolume().then(setVolume)),
    ];
    void getVolume().then(setVolume);
    return () => {
      isSubscribed = false;
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};
