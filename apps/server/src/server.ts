import { createApplication, type Application, type ApplicationOptions } from './application.js';
import { Background } from './common/background.js';
import { Log } from './common/log.js';
import { serveApp } from './http.js';
import type { Mode } from './installation.js';
import { listenForOperator, type Operate } from './operator/channel.js';
import { OperatorService } from './operator/operator.service.js';
import { APP_DIR } from './paths.js';
import { Events } from './realtime/events.js';
import { Sweeper } from './sweeper.js';

export interface ServerOptions extends ApplicationOptions {
  mode: Mode;
  port: number;
  host?: string;
  appDir?: string;
  /** With null, deadlines are acted on only when `sweep` is called. */
  sweepEveryMs?: number | null;
}

export interface RunningServer extends Application {
  url: string;
  /** Acts on the deadlines that are due, and waits for what that starts. */
  sweep(): Promise<void>;
  operate: Operate;
}

const VACUUM_EVERY_MS = 60_000;
const DRAIN_MS = 2000;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { mode, port, host = '127.0.0.1', appDir = APP_DIR, sweepEveryMs = 250, dataDir } = options;
  const application = await createApplication(options);
  const { app, database } = application;
  const { io } = app.get(Events);
  const log = app.get(Log);
  const sweeper = app.get(Sweeper);
  const background = app.get(Background);
  const operator = app.get(OperatorService);
  const operate: Operate = (name, args) => operator.run(name, args);
  const embedded = !options.databaseUrl && dataDir !== undefined;
  const http = app.getHttpServer();

  let stopOperator: (() => Promise<void>) | undefined;
  try {
    await serveApp(app.getHttpAdapter().getInstance(), appDir, mode === 'demo');
    await app.init();
    io.attach(http);
    if (embedded) stopOperator = await listenForOperator(dataDir, operate);
    await app.listen(port, host);
  } catch (error) {
    await stopOperator?.();
    await application.close();
    throw error;
  }

  if (sweepEveryMs !== null) sweeper.start(sweepEveryMs);
  // The embedded engine has no autovacuum.
  const vacuum = (): void =>
    background.run('vacuum', () => database.use((db) => db.$client.query('vacuum')));
  const vacuumTimer = embedded ? setInterval(vacuum, VACUUM_EVERY_MS) : undefined;

  const url = await app.getUrl();
  log.info('Server started', { url, mode, engine: embedded ? 'embedded' : 'postgresql' });
  return {
    ...application,
    url,
    operate,
    sweep: async () => {
      await background.finish();
      await sweeper.sweep();
      await background.finish();
    },
    close: async () => {
      clearInterval(vacuumTimer);
      // Closing the transports, and not the sockets, lets the apps reconnect by themselves.
      io.use((socket) => socket.conn.close());
      io.engine.close();
      await stopOperator?.();
      const impatience = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
      await application.close();
      clearTimeout(impatience);
      log.info('Server stopped');
    },
  };
}
