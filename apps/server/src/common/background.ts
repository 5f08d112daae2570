import { Injectable } from '@nestjs/common';
import { Log } from './log.js';

/** Work that no request waits for. Its failures are logged, and shutdown waits for it. */
@Injectable()
export class Background {
  private readonly running = new Set<Promise<void>>();

  constructor(private readonly log: Log) {}

  run(what: string, work: () => Promise<unknown>): void {
    const task = this.attempt(what, work).finally(() => this.running.delete(task));
    this.running.add(task);
  }

  async attempt(what: string, work: () => Promise<unknown>): Promise<void> {
    try {
      await work();
    } catch (error) {
      this.log.failure(`Could not ${what}`, error);
    }
  }

  async finish(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
