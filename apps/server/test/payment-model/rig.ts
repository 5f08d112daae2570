import { setImmediate as nextTurn } from 'node:timers/promises';
import { Background } from '@dpr/server/common/background';
import { Log } from '@dpr/server/common/log';
import { PushService } from '@dpr/server/messages/push.service';
import { startServer, type RunningServer } from '@dpr/server/server';
import { ManualClock } from '../support/clock.js';
import type { Storage } from '../support/engines.js';
import { ScriptedProvider } from './provider.js';

const SCRIPTED_LOSS = /was lost/;

/** The real server, with its clock, its card provider and its pushes in the test's hands. */
export class Rig {
  readonly clock = new ManualClock();
  readonly provider = new ScriptedProvider();
  /** Who was sent what, as "<user> <type>". */
  readonly pushed = new Set<string>();
  readonly unexpectedFailures: unknown[] = [];
  readonly tally: Record<string, number> = {};
  losesPushes = false;
  server!: RunningServer;

  constructor(private readonly storage: Storage) {}

  async start() {
    this.server = await startServer({
      ...this.storage.location,
      mode: 'serve',
      port: 0,
      clock: this.clock,
      checkout: this.provider,
      sweepEveryMs: null,
      logLevel: 'silent',
    });
    this.get(PushService).send = async (user, { type }) => {
      if (this.losesPushes) throw new Error('The push was lost.');
      this.pushed.add(`${user} ${type}`);
    };
    this.get(Log).failure = (_message, error) => {
      if (!SCRIPTED_LOSS.test(String(error))) this.unexpectedFailures.push(error);
    };
  }

  async restart() {
    await this.server.close();
    await this.start();
    this.count('restarts');
  }

  get<Service>(type: abstract new (...args: never[]) => Service): Service {
    return this.server.app.get(type);
  }

  async finishBackgroundWork() {
    await nextTurn();
    await this.get(Background).finish();
  }

  count(what: string) {
    this.tally[what] = (this.tally[what] ?? 0) + 1;
  }
}
