import { createApiClient } from '@chalkline/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Services } from '../types';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFileSharing } from './fileSharing';
import { devicePrinter } from './printer';

export function createDeviceServices(serverUrl: string): Services {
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
    triggerHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    printer: devicePrinter,
    fileSharing: deviceFileSharing,
    DatePicker: DeviceDatePicker,
  };
}
