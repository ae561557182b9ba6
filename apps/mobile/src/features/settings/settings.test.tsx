import { renderApp } from '@dev/testing/renderApp';
import { pressButton, pressRadio } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

test('the chosen language survives a relaunch', async () => {
  const app = await renderApp({ url: '/settings' });
  await pressRadio('Français');
  await app.relaunch('/settings');
  expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

test('an export says when storage is unavailable', async () => {
  await renderApp({ url: '/settings' });
  await pressButton('Prepare an export');
  expect(await screen.findByText(/unavailable at the moment/)).toBeOnTheScreen();
});
