import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import type { ApiClient, Schemas } from '@chalkline/api';
import { selectFailedItems, selectRootRows } from '../../src';
import { signUpTeacher, TEST_PASSWORD } from '../testDevice';
import { FaultInjector } from './faults';
import { Ledger } from './ledger';
import { Random } from './random';
import { SimulatedDevice, type SimulatedTeacher, type World } from './simulatedDevice';
import { createClass, INVALID_TITLE, TEACHER_ACTIONS } from './teacherActions';
import { verifyDevice } from './verifyDevice';

const STEP_COUNT = 500;
const DEVICE_COUNT = 3;

export interface SimulationReport {
  /** The scores that had to survive, and did. */
  verifiedScoreCount: number;
  conflictCopyCount: number;
}

async function createTeacher(api: ApiClient): Promise<SimulatedTeacher> {
  const email = `${crypto.randomUUID()}@example.org`;
  return { id: (await signUpTeacher(api, email)).teacherId, email, ledger: new Ledger() };
}

/** Releases events until the devices have nothing left to wait for. */
async function drainEvents({ faults }: World): Promise<void> {
  do await setImmediate();
  while (await faults.releaseEvent());
}

function verifyInvariants(device: SimulatedDevice, { ledger }: SimulatedTeacher): void {
  for (const { id } of selectRootRows(device.getState(), 'class')) {
    assert(ledger.createdClassIds.has(id), `Class ${id} is shown to another teacher`);
  }
  for (const { row, error } of selectFailedItems(device.getState())) {
    assert(JSON.stringify(row).includes(INVALID_TITLE), `A valid row failed: ${error.message}`);
  }
}

async function runDeviceStep(world: World, device: SimulatedDevice): Promise<void> {
  if (!device.isReady || !device.account) return device.recover();
  const { teacher, token } = device.account;
  verifyInvariants(device, teacher);
  const hasClass = selectRootRows(device.getState(), 'class').length > 0;
  const shouldCreateClass = !hasClass && world.random.nextBoolean(0.1);
  const action = shouldCreateClass ? createClass : world.random.pickValue(TEACHER_ACTIONS);
  await action?.({ world, device, ledger: teacher.ledger, token });
}

async function pullAllChanges(api: ApiClient, email: string): Promise<Schemas['Change'][]> {
  const { token } = await api.signIn({ email, password: TEST_PASSWORD });
  const { changes, hasMore } = await api.pull(token, {});
  assert(!hasMore, 'The simulation wrote more than one page of rows');
  return changes;
}

async function loadAllClasses(device: SimulatedDevice): Promise<void> {
  for (const { id } of selectRootRows(device.getState(), 'class'))
    await device.engine.loadClass(id);
}

/** Without faults, syncs every device as `teacher`, then checks the devices and the server. */
async function verifyTeacher(
  world: World,
  devices: SimulatedDevice[],
  teacher: SimulatedTeacher,
): Promise<SimulationReport> {
  for (const device of devices) {
    if (device.appProcess.isKilled) device.restart();
    await drainEvents(world);
    await device.signIn(teacher);
    await drainEvents(world);
  }
  // The first round delivers every edit to the server, and the second to every device.
  for (const device of [...devices, ...devices]) {
    void device.engine.syncNow();
    await drainEvents(world);
    verifyInvariants(device, teacher);
    for (const { id } of selectFailedItems(device.getState())) await device.engine.discardItem(id);
  }

  const changes = await pullAllChanges(world.api, teacher.email);
  const verifiedScoreCount = teacher.ledger.verify(changes);
  for (const device of devices) {
    await loadAllClasses(device);
    verifyDevice(device.getState(), changes);
    // No event is released here, so the new process shows only what was stored.
    await device.engine.flush();
    device.restart();
    await setImmediate();
    await loadAllClasses(device);
    verifyDevice(device.getState(), changes);
  }
  const copies = changes.filter(({ row }) => 'originalResultId' in row && row.originalResultId);
  return { verifiedScoreCount, conflictCopyCount: copies.length };
}

/**
 * Drives three devices and two teachers through edits and faults, then rejects if a device differs
 * from the server or something was lost. A seed always replays the same steps.
 */
export async function runSimulation(api: ApiClient, seed: number): Promise<SimulationReport> {
  const random = new Random(seed);
  const faults = new FaultInjector(random);
  const teachers = [await createTeacher(api), await createTeacher(api)];
  const nowMs = Date.UTC(2027, 0, 11, 8);
  const world: World = { api, random, faults, teachers, nowMs, lastScoreValue: 0 };
  const devices = Array.from({ length: DEVICE_COUNT }, () => new SimulatedDevice(world));

  for (let step = 0; step < STEP_COUNT; step += 1) {
    // The clock often stands still, so that devices also tie.
    if (random.nextBoolean(0.2)) world.nowMs += random.nextInteger(1, 5000);
    const device = random.nextBoolean(0.45) ? random.pickValue(devices) : undefined;
    await (device ? runDeviceStep(world, device) : faults.releaseEvent());
    await setImmediate();
  }

  faults.isEnabled = false;
  await drainEvents(world);
  const total: SimulationReport = { verifiedScoreCount: 0, conflictCopyCount: 0 };
  for (const teacher of teachers) {
    const report = await verifyTeacher(world, devices, teacher);
    total.verifiedScoreCount += report.verifiedScoreCount;
    total.conflictCopyCount += report.conflictCopyCount;
  }
  return total;
}
