import type { RowChange } from '@chalkline/sync';
import type { Device } from './device';
import { matchPrefix } from './patterns';

export { buildYearChanges } from '../../apps/mobile/dev/testing/yearFixture';

/** Opens a destination of Class Home's menu. */
export async function openClassMenuItem(device: Device, label: string): Promise<void> {
  await device.tap(device.t('classes.home.menu'));
  await device.tap(label);
}

export async function openStudentRecord(device: Device, name: string): Promise<void> {
  await device.page
    .getByRole('button', { name: matchPrefix(name) })
    .first()
    .click();
}

/** Picks a file on the import screen. */
export async function pickRosterFile(
  device: Device,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const [chooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.tap(matchPrefix(device.t('rosterImport.chooseFile'))),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Returns `changes` with their class archived in an earlier school year. */
export function archiveClass(changes: readonly RowChange[]): RowChange[] {
  const fields = { schoolYear: '2024–25', archivedAt: '2025-07-04T16:00:00.000Z' };
  return changes.map((change) =>
    change.table === 'class' ? { ...change, row: { ...change.row, ...fields } } : change,
  );
}
