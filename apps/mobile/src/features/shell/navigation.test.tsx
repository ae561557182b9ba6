import { buildClassFixture } from '@dev/testing/fixtures';
import { advanceTime, renderApp, TEST_ACCOUNT } from '@dev/testing/renderApp';
import { fillField, pressButton, startClock } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

async function pressHardwareBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}

/** The settings of a running lap timer are a view held in component state, not a route. */
async function openLapSettings() {
  const { classId, changes } = buildClassFixture({ studentCount: 2 });
  await renderApp({ changes, url: `/classes/${classId}` });
  await pressButton('Laps');
  await startClock();
  await pressButton('Settings');
}

function countScreensWithoutSwipe() {
  return screen.container.queryAll(
    ({ type, props }) => type === 'RNSScreen' && props.gestureEnabled === false,
  ).length;
}

if (Platform.OS === 'android') {
  describe('the back button', () => {
    it('returns from a tool’s settings to the tool', async () => {
      await openLapSettings();
      await pressHardwareBack();
      expect(screen.getByRole('button', { name: /^Adam/ })).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    });

    it('closes an open sheet and keeps the view below it', async () => {
      await openLapSettings();
      await pressButton(/^Who takes part/);
      await pressHardwareBack();
      expect(screen.getByRole('button', { name: /^Who takes part/ })).toBeOnTheScreen();
    });
  });
}

if (Platform.OS === 'ios') {
  describe('the swipe gesture', () => {
    it('is disabled in both stacks while a tool shows its settings', async () => {
      await openLapSettings();
      expect(countScreensWithoutSwipe()).toBe(2);
    });

    it('is enabled again when the settings close', async () => {
      await openLapSettings();
      await pressButton('Back');
      expect(countScreensWithoutSwipe()).toBe(0);
    });
  });
}

test('a link to a class, opened while signed out, leads to sign-in and then to Classes', async () => {
  const { classId, changes } = buildClassFixture({ studentCount: 2 });
  await renderApp({ changes, isSignedIn: false, url: `/classes/${classId}/roll-call` });
  await fillField('E-mail', TEST_ACCOUNT.email);
  await fillField('Password', TEST_ACCOUNT.password);
  await pressButton('Sign in');
  expect(await screen.findByRole('heading', { name: 'Classes' })).toBeOnTheScreen();
});
