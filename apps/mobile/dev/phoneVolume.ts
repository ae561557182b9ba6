import { NativeModules } from 'react-native';
import type { VolumeMonitor } from '@/services/types';

const neverMutedVolume: VolumeMonitor = { subscribe: () => () => {} };

/** Expo Go lacks the volume module, whose JavaScript then throws on import. */
export function getPhoneVolume(): VolumeMonitor {
  if (!NativeModules.VolumeManager) return neverMutedVolume;
  const module: { deviceVolume: VolumeMonitor } = require('@/services/device/volume');
  return module.deviceVolume;
}
