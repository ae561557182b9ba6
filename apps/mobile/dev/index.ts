import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device';
import { browserServices } from './browser';
import { SERVER_URL_STORAGE_KEY } from './browser/storageKeys';
import { browserVolume } from './browser/volume';
import { getPhoneVolume } from './phoneVolume';

const SERVER_PORT = 8000;

if (Platform.OS === 'web') {
  const serverUrl =
    localStorage.getItem(SERVER_URL_STORAGE_KEY) ?? `http://${location.hostname}:${SERVER_PORT}`;
  registerApp({ ...createDeviceServices(serverUrl, browserVolume), ...browserServices });
} else {
  // The phone reaches the server on the computer from which it loaded the bundle.
  // Expo Go sets `hostUri`; a debug build has only the `location` of @expo/metro-runtime.
  const [host] = (Constants.expoConfig?.hostUri ?? location.host).split(':');
  registerApp(createDeviceServices(`http://${host}:${SERVER_PORT}`, getPhoneVolume()));
}
