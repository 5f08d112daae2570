import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll } from 'vitest';
import { createStorage, type EngineName, type Storage } from './engines.js';
import { People } from './people.js';

const MAIN = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

/** `dpr serve` as a process of its own, on the real clock, for tests that kill it. */
export class ServerProcess extends People {
  readonly clock = { now: () => Date.now() };
  storage!: Storage;
  /** All that it has written to stderr. */
  log = '';
  private child: ChildProcess | undefined;

  constructor(
    readonly engine: EngineName,
    private readonly settings: NodeJS.ProcessEnv = {},
  ) {
    super();
  }

  /** Starts it, or starts it again on the same database. Clients must `connect` again for events. */
  async start() {
    this.storage ??= await createStorage(this.engine);
    const child = (this.child = spawn(process.execPath, [MAIN, 'serve'], {
      env: this.environment(),
      stdio: ['ignore', 'pipe', 'pipe'],
    }));
    child.stderr.setEncoding('utf8').on('data', (chunk) => (this.log += chunk));
    if (!this.settings.LOG_LEVEL) child.stderr.pipe(process.stderr);
    this.url = await new Promise<string>((resolve, reject) => {
      let printed = '';
      child.stdout.on('data', (chunk) => {
        const url = /(http:\S+)\s/.exec((printed += chunk))?.[1];
        if (url) resolve(url);
      });
      child.once('exit', (code) => reject(new Error(`The server exited with ${code}.`)));
    });
    return this;
  }

  /** Resolves to the exit code. */
  async kill(signal: NodeJS.Signals = 'SIGKILL') {
    const { child } = this;
    if (!child || child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    const [code] = await once(child, 'close');
    return code as number | null;
  }

  async close() {
    this.disconnectAll();
    await this.kill();
    await this.storage?.remove();
  }

  /** Runs a `dpr` command on the same database. */
  dpr(...args: string[]) {
    return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) =>
      execFile(
        process.execPath,
        [MAIN, ...args],
        { env: this.environment() },
        (error, stdout, stderr) =>
          resolve({ code: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
      ),
    );
  }

  /** Returns what `dpr sql` printed. */
  async sql(statement: string) {
    const { code, stdout, stderr } = await this.dpr('sql', statement);
    if (code !== 0) throw new Error(stderr);
    return stdout;
  }

  private environment() {
    const { dataDir, databaseUrl } = this.storage.location;
    return {
      ...process.env,
      PORT: '0',
      HOST: '127.0.0.1',
      CHECKOUT: 'local',
      LOG_LEVEL: 'error',
      DATA_DIR: dataDir,
      DATABASE_URL: databaseUrl,
      ...this.settings,
    };
  }
}

export function useServerProcess(engine: EngineName, settings?: NodeJS.ProcessEnv) {
  const server = new ServerProcess(engine, settings);
  beforeAll(async () => void (await server.start()));
  afterAll(() => server.close());
  return server;
}
