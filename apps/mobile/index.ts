import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device';
import { deviceVolume } from '@/services/device/volume';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

registerApp(createDeviceServices(serverUrl, deviceVolume));
