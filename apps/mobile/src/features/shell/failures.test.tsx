import { buildClassFixture } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { pressButton, typeOnKeypad } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';
import { scoresTool } from '@/tools/scores';

afterEach(() => jest.restoreAllMocks());

async function renderClass() {
  const { classId, changes } = buildClassFixture({ studentCount: 2 });
  return { classId, app: await renderApp({ changes, url: `/classes/${classId}` }) };
}

async function recordScore() {
  await pressButton('Scores');
  await pressButton('Enter scores');
  await typeOnKeypad('7');
  await pressButton(/^Next/);
}

test('a render error in a tool shows the recovery screen and keeps the results', async () => {
  const { app, classId } = await renderClass();
  await recordScore();
  await pressButton('Back');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(scoresTool, 'Screen').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await pressButton('Scores');
  await pressButton(/^Continue/);
  expect(await screen.findByText('This screen ran into a problem')).toBeOnTheScreen();
  expect(app.getClassRows('result', classId)).toHaveLength(1);
});

test('a failed storage write is shown until a retry succeeds', async () => {
  const { app } = await renderClass();
  const multiSet = jest
    .spyOn(app.services.storage, 'multiSet')
    .mockRejectedValue(new Error('Disk full'));
  await recordScore();
  await screen.findByText(/could not save your last changes/);
  multiSet.mockRestore();
  await advanceTime(60_000);
  expect(screen.queryByText(/could not save your last changes/)).toBeNull();
});

test('a failed storage read shows an error instead of an empty class', async () => {
  const { changes } = buildClassFixture({ studentCount: 2 });
  const app = await renderApp({ changes });
  jest.spyOn(app.services.storage, 'multiGet').mockRejectedValue(new Error('I/O error'));
  await pressButton(/^5e B/);
  expect(await screen.findByText('Your data could not be opened')).toBeOnTheScreen();
});

test('printing offers to share the PDF when there is no print service', async () => {
  const { app } = await renderClass();
  jest.spyOn(app.services.printer, 'printPdf').mockRejectedValue(new Error('No print service'));
  await recordScore();
  await pressButton('Print or export');
  await pressButton('Print');
  await screen.findByText('No print service');
  await pressButton('Share the PDF');
  expect(app.services.fileSharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\.pdf$/),
    'application/pdf',
  );
});
