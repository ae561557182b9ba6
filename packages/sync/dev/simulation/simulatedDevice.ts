import type { ApiClient } from '@chalkline/api';
import { selectStoreStatus, type RemoveData, type SyncEngine, type SyncRootState } from '../../src';
import { createDevice, type Device } from '../device';
import type { ScoreChange } from '../rowFactories';
import { TEST_PASSWORD } from '../testDevice';
import type { AppProcess, FaultInjector } from './faults';
import type { Ledger } from './ledger';
import type { Random } from './random';

export interface SimulatedTeacher {
  id: string;
  email: string;
  ledger: Ledger;
}

export interface World {
  api: ApiClient;
  random: Random;
  faults: FaultInjector;
  teachers: SimulatedTeacher[];
  nowMs: number;
  lastScoreValue: number;
}

/** A phone: its storage and clock last, and its app process is killed and started again. */
export class SimulatedDevice {
  clockOffsetMs = 0;
  /** What undo writes. */
  undoChange: ScoreChange | undefined;
  account: { teacher: SimulatedTeacher; token: string } | undefined;
  appProcess: AppProcess = { isKilled: true };
  private readonly world: World;
  private readonly storedValues = new Map<string, string>();
  private timers = new Set<() => void>();
  private app: Device;
  /** How many `open` and `close` calls have not resolved. */
  private transitions = { count: 0 };

  constructor(world: World) {
    this.world = world;
    this.app = this.startProcess();
  }

  get engine(): SyncEngine {
    return this.app.engine;
  }

  get isReady(): boolean {
    const isIdle = !this.appProcess.isKilled && this.transitions.count === 0;
    return isIdle && this.account !== undefined && selectStoreStatus(this.getState()) === 'ready';
  }

  getState(): SyncRootState {
    return this.app.store.getState();
  }

  restart(): void {
    this.appProcess.isKilled = true;
    this.app = this.startProcess();
    this.openAccount();
  }

  /** Takes the step that a teacher would take to get back to the class list. */
  async recover(): Promise<void> {
    const { random, teachers } = this.world;
    const teacher = teachers[random.nextBoolean(0.8) ? 0 : 1];
    if (this.appProcess.isKilled) this.restart();
    else if (!this.account && teacher) await this.signIn(teacher);
    else if (this.transitions.count === 0) this.openAccount();
  }

  async signIn(teacher: SimulatedTeacher): Promise<void> {
    const { token } = await this.world.api.signIn({
      email: teacher.email,
      password: TEST_PASSWORD,
    });
    this.account = { teacher, token };
    this.undoChange = undefined;
    this.openAccount();
  }

  signOut(removeData: RemoveData): void {
    this.account = undefined;
    this.trackTransition(this.engine.close({ removeData }));
  }

  fireTimers(): void {
    const callbacks = [...this.timers];
    this.timers.clear();
    for (const callback of callbacks) callback();
  }

  private openAccount(): void {
    if (!this.account) return;
    const { teacher, token } = this.account;
    this.trackTransition(this.engine.open({ teacherId: teacher.id, token }));
  }

  private trackTransition(transition: Promise<void>): void {
    const { transitions } = this;
    transitions.count += 1;
    void Promise.allSettled([transition]).then(() => {
      transitions.count -= 1;
    });
  }

  private startProcess(): Device {
    const { api, faults, random } = this.world;
    const timers = new Set<() => void>();
    this.timers = timers;
    this.transitions = { count: 0 };
    this.appProcess = { isKilled: false };
    this.undoChange = undefined;
    return createDevice({
      api: faults.wrapApi(api, this.appProcess),
      storage: faults.wrapStorage(this.storedValues, this.appProcess),
      getNow: () => this.world.nowMs + this.clockOffsetMs,
      generateId: () => random.nextId(),
      onUnauthorized: () => this.signOut('never'),
      startTimer: (callback) => {
        timers.add(callback);
        return () => timers.delete(callback);
      },
    });
  }
}
