import { createApiClient } from '@chalkline/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openURL } from 'expo-linking';
import type { Services, VolumeMonitor } from '../types';
import { deviceAudio } from './audio';
import { DeviceDatePicker } from './DeviceDatePicker';
import { pickDeviceFile } from './filePicker';
import { deviceFileSharing } from './fileSharing';
import { createLiveUpdates } from './liveUpdates';
import { devicePrinter } from './printer';

/** `volume` is a parameter because importing its module throws where the native side is missing. */
export function createDeviceServices(serverUrl: string, volume: VolumeMonitor): Services {
  // The default reachability probe contacts a third party; a failed sync gives the same signal.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    api: createApiClient({ baseUrl: serverUrl }),
    storage: AsyncStorage,
    getNow: () => Date.now(),
    generateId: randomUUID,
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    liveUpdates: createLiveUpdates(serverUrl),
    openUrl: openURL,
    triggerHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    audio: deviceAudio,
    volume,
    printer: devicePrinter,
    fileSharing: deviceFileSharing,
    pickFile: pickDeviceFile,
    DatePicker: DeviceDatePicker,
  };
}
