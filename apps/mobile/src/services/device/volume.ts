import { AppState, Platform } from 'react-native';
import { addSilentListener, addVolumeListener, getVolume } from 'react-native-volume-manager';
import type { VolumeMonitor } from '../types';

const listeners = new Set<(isMuted: boolean) => void>();
// One set serves every listener: on Android, removing any volume subscription stops all of them.
let subscriptions: { remove: () => void }[] = [];
// iOS reports its silent switch once and then on change only, so the value outlives a subscription.
let isSilentSwitchOn = false;
let isVolumeZero = false;

function notifyListeners(): void {
  for (const listener of listeners) listener(isSilentSwitchOn || isVolumeZero);
}

function handleVolume({ volume, type }: { volume: number; type?: string }): void {
  // Android reports every stream; iOS has one, with no type.
  if (type && type !== 'music') return;
  isVolumeZero = volume === 0;
  notifyListeners();
}

/**
 * On iOS `getVolume` reads a slider that is in no window, which can report 0 at any volume. There
 * the volume counts as audible until an event says otherwise.
 */
function refreshVolume(): void {
  if (Platform.OS === 'android') void getVolume().then(handleVolume);
  else handleVolume({ volume: 1 });
}

function subscribeToDevice(): typeof subscriptions {
  return [
    addVolumeListener(handleVolume),
    addSilentListener(({ isMuted }) => {
      isSilentSwitchOn = isMuted;
      notifyListeners();
    }),
    // No volume event is sent while the app is in the background.
    AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshVolume();
    }),
  ];
}

/** Android's ringer mode is ignored, because it does not mute media. */
export const deviceVolume: VolumeMonitor = {
  subscribe(listener) {
    listeners.add(listener);
    if (listeners.size === 1) {
      subscriptions = subscribeToDevice();
      refreshVolume();
    } else {
      notifyListeners();
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};
