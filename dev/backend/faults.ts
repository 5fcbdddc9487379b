import type { FastifyInstance } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';

import { Refusal, signedOut } from '@/backend/services/refusal';

/**
 * `fail` answers 503 and `unauthorized` 401, with no work done. `lose-reply` does the work and
 * then cuts the connection. A delay comes before the work.
 */
export type Fault = 'fail' | 'unauthorized' | 'lose-reply' | { delayMs: number };

type Chooser = (request: { method: string; path: string }) => Fault | null | undefined;

export type Faults = {
  /** Holds until cleared. A function picks the fault, or none, for each request. */
  set(fault: Fault | Chooser): void;
  clear(): void;
};

export function createFaults() {
  let choose: Chooser | undefined;
  const closing = new AbortController();
  const losing = new WeakSet<object>();

  const faults: Faults = {
    set(fault) {
      choose = typeof fault === 'function' ? fault : () => fault;
    },
    clear() {
      choose = undefined;
    },
  };

  function injectFaults(app: FastifyInstance) {
    app.addHook('onRequest', async (request) => {
      const fault = choose?.({ method: request.method, path: request.url.replace(/\?.*/, '') });
      if (!fault) return;
      if (fault === 'fail') throw new Refusal('unavailable', 'The server was set to fail.');
      if (fault === 'unauthorized') throw signedOut();
      if (fault === 'lose-reply') losing.add(request);
      else await sleep(fault.delayMs, undefined, { signal: AbortSignal.any([closing.signal]) });
    });
    app.addHook('onSend', async (request) => {
      if (losing.has(request)) request.socket.destroy();
    });
    app.addHook('onClose', async () => closing.abort());
  }

  return { faults, injectFaults };
}
