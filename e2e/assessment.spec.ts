import {
  buildClassFixture,
  buildSwimSteps,
  createAccount,
  createClassAccount,
  expect,
  matchPrefix,
  test,
  type Device,
} from './support';
import {
  buildAssessedClass,
  continueTool,
  LONG_FIRST_NAME,
  MARKUP_FIRST_NAME,
  tapCourt,
} from './support/assessment';

const A4_PORTRAIT = { width: 595, height: 842 };
const A4_LANDSCAPE = { width: 842, height: 595 };

test('acceptance check 5: swimming certificate', async ({ openDevice }) => {
  const { studentIds, changes } = buildClassFixture({ studentCount: 3 });
  const device = await openDevice(
    await createAccount([...changes, ...buildSwimSteps(studentIds[0]!, 9)]),
  );
  await device.openClass();
  await device.tap('Swimming');
  await device.tap('Adam B., 9/10');
  await expect(device.getText('VALIDATED')).toBeHidden();
  await expect(device.getControl('Print certificate')).toBeDisabled();

  await device.tap(/^Step 10,/, 'checkbox');
  await expect(device.getText('VALIDATED')).toBeVisible();
  const pdf = await device.readPrintedPdf(() => device.tap('Print certificate'), 'certificate');
  expect(pdf).toMatchObject({ pageSize: A4_PORTRAIT, pageCount: 1 });
  for (const text of [
    'Adam B.',
    '10. Hold on to a fixed point',
    'Date of birth',
    'whom to alert',
    'Head of school',
  ])
    expect(pdf.pageTexts[0]).toContain(text);
  expect(pdf.pageTexts[0]).not.toContain('Alice');
});

test('marks of the four tools sync to a second device', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 3 });
  const phone = await openDevice(account);
  await phone.openClass();
  await phone.tap('Observation');
  await phone.tap(/^Quick start/);
  await phone.tap('Adam B., 2 stars', 'radio');
  await phone.tap('Done');
  await phone.tap('Impacts');
  await tapCourt(phone, 0.5, 0.25);
  await tapCourt(phone, 0.05, 0.25);
  await phone.tap('Done');
  await phone.tap('Counter');
  await phone.tap('Add Passes');
  await phone.tap('Start counting');
  await phone.tap('Increase Adam B.');
  await phone.tap('Done');
  await phone.tap('Swimming');
  await phone.tap('Adam B., 0/10');
  await phone.tap('Validate all ten steps');
  await phone.returnToClasses();
  await phone.waitUntilSynced();

  const tablet = await openDevice(account);
  await tablet.waitUntilSynced();
  await tablet.openClass();
  await tablet.tap('Adam B.');
  await expect(tablet.getControl(/^Observation sheet,.*Effort.★★☆/)).toBeVisible();
  await expect(tablet.getControl(/^Impact marker,.*Net.– · Middle.– · Baseline.50%/)).toBeVisible();
  await expect(tablet.getControl(/^Action counter,.*Passes.1/)).toBeVisible();
  await expect(tablet.getControl(/^Swimming certificate,.*10\/10$/)).toBeVisible();
  await expect(tablet.getControl('Swimming certificate, VALIDATED')).toBeVisible();
});

// French has the longer texts and the accents.
test.describe('reports of 40 students', () => {
  test.use({ language: 'fr' });

  let device: Device;
  test.beforeEach(async ({ openDevice }) => {
    device = await openDevice(await createAccount(buildAssessedClass(() => 10)));
    await device.waitUntilSynced();
    await device.openClass();
  });

  async function printFromMenu(
    name: string,
    itemLabel: string | RegExp = device.t('common.print'),
  ) {
    await device.tap(device.t('common.export.open'));
    return device.readPrintedPdf(() => device.tap(itemLabel), name);
  }

  /** Ignores whitespace, because a long name may wrap at a hyphen. */
  function expectNames(pageTexts: string[]) {
    const text = pageTexts.join('').replaceAll(' ', '');
    for (const name of [LONG_FIRST_NAME, MARKUP_FIRST_NAME, 'Inès H.', 'Zoé P.'])
      expect(text).toContain(name.replaceAll(' ', ''));
  }

  test('each certificate has one page', async () => {
    await device.tap(device.t('swimming.name'));
    const pdf = await device.readPrintedPdf(
      () => device.tap(device.t('swimming.printAll', { count: 40 })),
      'certificates',
    );
    expect(pdf).toMatchObject({ pageSize: A4_PORTRAIT, pageCount: 40 });
    expectNames(pdf.pageTexts);
  });

  test('the swimming table lists the class', async () => {
    await device.tap(device.t('swimming.name'));
    const pdf = await printFromMenu('swimming');
    expect(pdf).toMatchObject({ pageSize: A4_PORTRAIT, pageCount: 1 });
    expectNames(pdf.pageTexts);
  });

  test('the filled observation sheet repeats its header', async () => {
    await continueTool(device, device.t('observation.name'));
    const pdf = await printFromMenu('observation');
    expect(pdf).toMatchObject({ pageSize: A4_LANDSCAPE, pageCount: 2 });
    expectNames(pdf.pageTexts);
    for (const text of pdf.pageTexts) expect(text).toMatch(/Refereeing.*★/);
  });

  test('the blank observation sheet has no mark', async () => {
    await continueTool(device, device.t('observation.name'));
    const pdf = await printFromMenu(
      'observation-blank',
      matchPrefix(device.t('observation.printBlank')),
    );
    expect(pdf).toMatchObject({ pageSize: A4_LANDSCAPE, pageCount: 3 });
    expectNames(pdf.pageTexts);
    expect(pdf.pageTexts.join()).not.toContain('★');
  });

  for (const [tool, pageCount] of [
    ['impacts', 1],
    ['counter', 2],
  ] as const) {
    test(`the ${tool} table lists the class`, async () => {
      await continueTool(device, device.t(`${tool}.name`));
      const pdf = await printFromMenu(tool);
      expect(pdf).toMatchObject({ pageSize: A4_PORTRAIT, pageCount });
      expectNames(pdf.pageTexts);
    });
  }
});
