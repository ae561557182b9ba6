import {
  buildClassFixture,
  createAccount,
  createClassAccount,
  expect,
  test,
  type Device,
} from './support';

async function startSpeedTest(device: Device, protocol: RegExp) {
  await device.openClass();
  await device.tap('Speed test');
  await device.tap(protocol, 'radio');
  await device.tap('Start');
  await expect(device.getControl('Pause')).toBeVisible();
}

async function openStudentRecord(device: Device) {
  await device.openClass();
  await device.tap(/^Adam B\./);
}

test('acceptance check 2: 12-minute run', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 3 });
  const device = await openDevice(account);
  await startSpeedTest(device, /^Cooper/);
  await device.page.clock.fastForward('12:03');
  await device.typeOnKeypad('2400');
  await device.tap('Save and hide the keypad');
  await expect(device.getText('MAS 12.0 · VO₂max 42.0')).toBeVisible();
  await device.tap('See results');
  await device.tap('Done');
  await device.tap(/^Adam B\./);
  const timelineEntry = /Cooper.*2,400 m · VO₂max 42\.0.*12\.0 km\/h/;
  await expect(device.getControl(timelineEntry)).toBeVisible();

  const secondDevice = await openDevice(account);
  await openStudentRecord(secondDevice);
  await expect(secondDevice.getControl(timelineEntry)).toBeVisible();
});

test('acceptance check 3: progressive protocol 2', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 3 });
  const device = await openDevice(account);
  await startSpeedTest(device, /^VAMEVAL/);
  await device.page.clock.fastForward('00:05');
  await device.tap('Alice R.');
  await device.page.clock.fastForward('08:05');
  await device.tap('Adam B.');
  await expect(device.getControl('Adam B., 11.5')).toBeVisible();

  const secondDevice = await openDevice(account);
  await secondDevice.tap(/^Back to Speed test/);
  await expect(secondDevice.getControl('Adam B., 11.5')).toBeVisible();
  await expect(secondDevice.getControl('Alice R., No MAS')).toBeVisible();
});

test('acceptance check 10: countdown timer', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.openTab('Timer');
  await device.tap('Rounds, 8');
  await device.typeOnKeypad('2');
  await device.tap('Save');
  // Records the file that the audio element is given.
  const trackBlobs = await device.page.evaluateHandle(() => {
    const blobs: Blob[] = [];
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob: Blob) => {
      blobs.push(blob);
      return createObjectURL(blob);
    };
    return blobs;
  });
  await device.tap('Start');
  await expect(device.getText('Round 1 of 2')).toBeVisible();
  await device.page.clock.fastForward('01:30');
  await expect(device.getText('Finished')).toBeVisible();
  await expect(device.page.getByRole('timer')).toHaveText('1:30');

  const onsetsS = await trackBlobs.evaluate(async ([blob]) => {
    const context = new OfflineAudioContext(1, 1, 8000);
    const samples = (await context.decodeAudioData(await blob!.arrayBuffer())).getChannelData(0);
    const onsets: number[] = [];
    let lastLoudIndex = -Infinity;
    samples.forEach((sample, index) => {
      if (Math.abs(sample) < 0.1) return;
      if (index - lastLoudIndex > 4000) onsets.push(Math.round(index / 80) / 100 - 3);
      lastLoudIndex = index;
    });
    return onsets;
  });
  expect(onsetsS).toEqual([-3, -2, -1, 0, 30, 45, 75, 90]);
});

test('laps counted on two devices for different students are all kept', async ({ openDevice }) => {
  const account = await createClassAccount();
  const phone = await openDevice(account);
  await startSpeedTest(phone, /^Cooper/);
  const tablet = await openDevice(account);
  await tablet.tap(/^Back to Speed test/);
  const devices = [phone, tablet];
  for (const device of devices) await device.setOffline(true);
  await phone.tap('Adam B.');
  await tablet.tap('Alice R.');
  for (const device of devices) await device.setOffline(false);

  for (const device of devices) await expect(device.getControl(/, 1 lap$/)).toHaveCount(2);
});

test('a session’s timer and a preset reach a second device', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 3 });
  const device = await openDevice(account);
  await device.openClass();
  await device.tap('Timer');
  await device.tap('Save as a preset');
  await device.tap('Play over my music', 'switch');
  await device.tap('Start');

  const secondDevice = await openDevice(account);
  await secondDevice.tap(/^Back to Timer, 5e B/);
  await expect(secondDevice.getControl(/Play here$/)).toBeVisible();
  await secondDevice.tap('Back');
  await secondDevice.openTab('Timer');
  await expect(secondDevice.getControl('0:30 / 0:15 × 8', 'radio')).toBeVisible();
});

test('the bar leads from a class back to the Timer tab', async ({ openDevice }) => {
  const device = await openDevice(await createClassAccount({ studentCount: 3 }));
  await device.openTab('Timer');
  await device.tap('Start');
  await expect(device.getControl('Pause')).toBeVisible();
  await device.openTab('Classes');
  await device.openClass();
  await device.tap('Scores');
  await device.tap(/^Back to Timer/);
  await expect(device.getText('Round 1 of 8')).toBeVisible();
});

test('the report of 40 students prints on one A4 page', async ({ openDevice }) => {
  const { changes } = buildClassFixture({ studentCount: 40, excusedIndexes: [2] });
  const device = await openDevice(await createAccount(changes));
  await startSpeedTest(device, /^VAMEVAL/);
  await device.page.clock.fastForward('08:10');
  await device.tap('Finish');
  await device.tap(/^Give these 39 students/);
  await device.tap('Print or export');
  const pdf = await device.readPrintedPdf(() => device.tap('Print'), 'speed-test');
  expect(pdf).toMatchObject({ pageCount: 1, pageSize: { width: 595, height: 842 } });
  expect(pdf.pageTexts[0]).toContain('Zoé P. 8 11.5 40.3');
});
