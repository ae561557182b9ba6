import { ApiError, type ApiClient } from '@chalkline/api';
import type { KeyValueStorage } from '../../src';
import type { Random } from './random';

const NETWORK_ERRORS = [
  new ApiError({ kind: 'unreachable' }),
  new ApiError({ kind: 'timeout' }),
  new ApiError({ kind: 'http', status: 503 }),
];

/** One run of the app. After a kill, none of its storage or network calls ever settles. */
export interface AppProcess {
  isKilled: boolean;
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** Holds back requests, responses and storage calls, and decides which of them fail. */
export class FaultInjector {
  isEnabled = true;
  private readonly random: Random;
  private readonly heldEvents: (() => void | Promise<void>)[] = [];

  constructor(random: Random) {
    this.random = random;
  }

  /** Runs one held event, chosen at random. Resolves to false if none is held. */
  async releaseEvent(): Promise<boolean> {
    const [event] = this.heldEvents.splice(
      this.random.nextInteger(0, this.heldEvents.length - 1),
      1,
    );
    await event?.();
    return event !== undefined;
  }

  wrapApi(api: ApiClient, appProcess: AppProcess): Pick<ApiClient, 'push' | 'pull'> {
    return {
      push: (token, request) => this.transmit(appProcess, () => api.push(token, request)),
      pull: (token, query) => {
        // Short pages separate children from their parents.
        const limit = this.shouldInject(0.3) ? this.random.nextInteger(1, 5) : query.limit;
        return this.transmit(appProcess, () => api.pull(token, { ...query, limit }));
      },
    };
  }

  /** Multi-key calls are not atomic, and a write that reports a failure may have happened. */
  wrapStorage(values: Map<string, string>, appProcess: AppProcess): KeyValueStorage {
    const writeKey = async (write: () => void): Promise<void> => {
      if (this.shouldInject(0.015)) appProcess.isKilled = true;
      await this.delayCall(appProcess);
      if (this.shouldInject(0.02)) throw new Error('The write failed');
      write();
      if (this.shouldInject(0.01)) throw new Error('The write was not confirmed');
    };
    return {
      getAllKeys: async () => [...values.keys()],
      multiGet: async (keys) => {
        await this.delayCall(appProcess);
        if (this.shouldInject(0.01)) throw new Error('The read failed');
        return keys.map((key) => [key, values.get(key) ?? null]);
      },
      multiSet: async (entries) => {
        for (const [key, value] of entries) await writeKey(() => values.set(key, value));
      },
      multiRemove: async (keys) => {
        for (const key of keys) await writeKey(() => values.delete(key));
      },
    };
  }

  private shouldInject(probability: number): boolean {
    return this.isEnabled && this.random.nextBoolean(probability);
  }

  private async delayCall(appProcess: AppProcess): Promise<void> {
    if (this.shouldInject(0.1)) await new Promise<void>((resolve) => this.heldEvents.push(resolve));
    if (appProcess.isKilled) await createPendingPromise();
  }

  /** Sends the request when it is released, and holds the response in turn. */
  private transmit<T>(appProcess: AppProcess, send: () => Promise<T>): Promise<T> {
    if (appProcess.isKilled) return createPendingPromise();
    return new Promise((resolve, reject) => {
      const hold = (settle: () => void): void => {
        this.heldEvents.push(() => (appProcess.isKilled ? undefined : settle()));
      };
      const fail = (): void => hold(() => reject(this.random.pickValue(NETWORK_ERRORS)));
      const deliver = (): Promise<void> =>
        send().then(
          (response) => (this.shouldInject(0.1) ? fail() : hold(() => resolve(response))),
          (error) => {
            if (error.status !== 401) throw error;
            hold(() => reject(error));
          },
        );
      if (this.shouldInject(0.1)) this.holdDuplicate(send);
      if (this.shouldInject(0.1)) fail();
      else this.heldEvents.push(deliver);
    });
  }

  /** A copy of a request that reaches the server much later, and whose response nobody reads. */
  private holdDuplicate(send: () => Promise<unknown>): void {
    this.heldEvents.push(async () => {
      if (this.shouldInject(0.8)) return this.holdDuplicate(send);
      await send().catch((error) => {
        if (error.status !== 401) throw error;
      });
    });
  }
}
