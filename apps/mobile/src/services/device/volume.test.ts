import { Platform } from 'react-native';
import { addVolumeListener } from 'react-native-volume-manager';
import { deviceVolume } from './volume';

const mockRemoveVolumeListener = jest.fn();

jest.mock('react-native-volume-manager', () => ({
  addVolumeListener: jest.fn(() => ({ remove: mockRemoveVolumeListener })),
  addSilentListener: () => ({ remove: () => {} }),
  getVolume: async () => ({ volume: 0 }),
}));

beforeEach(() => jest.clearAllMocks());

it('trusts a first reading of 0 on Android only', async () => {
  const listener = jest.fn();
  const unsubscribe = deviceVolume.subscribe(listener);
  await Promise.resolve();
  unsubscribe();
  expect(listener).toHaveBeenLastCalledWith(Platform.OS === 'android');
});

it('reports a volume that is turned down to 0', () => {
  const listener = jest.fn();
  const unsubscribe = deviceVolume.subscribe(listener);
  jest.mocked(addVolumeListener).mock.calls[0]![0]({ volume: 0 });
  unsubscribe();
  expect(listener).toHaveBeenLastCalledWith(true);
});

it('keeps the native subscription while a listener remains', () => {
  const unsubscribe = deviceVolume.subscribe(jest.fn());
  deviceVolume.subscribe(jest.fn())();
  expect(mockRemoveVolumeListener).not.toHaveBeenCalled();
  unsubscribe();
});
