import type { FastifyInstance } from 'fastify';
import { type Clock, HOUR, SECOND, systemClock } from './adapters/clock';
import { createFaultReporter } from './adapters/crashReports';
import { FileStore } from './adapters/files';
import { connectFirebase, type GoogleRoute } from './adapters/firebase';
import { createIdentityProvider } from './adapters/identity';
import { createPushSender } from './adapters/push';
import { openDatabase } from './db/database';
import { identityJobs } from './features/account/deletion';
import { LinkSigner } from './features/files/links';
import { fileJobs } from './features/files/storage';
import { JobRunner } from './features/jobs/runner';
import { announce } from './features/push/announce';
import { pushJobs } from './features/push/delivery';
import { createApp } from './http/app';
import type { Services } from './services';
import { blaming, type Settings } from './settings';

export interface ServerOptions {
  /** Holds the built browser app in `web`. */
  assetsDir: string;
  clock?: Clock;
  google?: GoogleRoute;
  log?: (line: string) => void;
}

export interface Server {
  url: string;
  app: FastifyInstance;
  services: Services;
  close(): Promise<void>;
}

const SHUTDOWN_GRACE = 5 * SECOND;

export async function startServer(settings: Settings, options: ServerOptions): Promise<Server> {
  const { clock = systemClock, log = console.error } = options;
  const reportFault = createFaultReporter(settings, log);
  const firebase = await connectFirebase(settings, options.google);
  const database = await openDatabase(settings);
  const files = new FileStore(settings.DATA_DIR);
  const identities = createIdentityProvider(firebase);
  const jobs = new JobRunner(database, clock, reportFault, {
    ...fileJobs(files),
    ...identityJobs(identities),
    ...(firebase.canPush && pushJobs(database, createPushSender(firebase))),
  });
  const services: Services = {
    settings,
    clock,
    database,
    files,
    identities,
    jobs,
    reportFault,
    signer: await LinkSigner.load(database.read),
    announce: firebase.canPush ? announce : () => Promise.resolve(),
  };

  const app = createApp(services, options.assetsDir);
  const sweeper = setInterval(() => {
    files.sweepStaging(clock()).catch((error: unknown) => reportFault(error, 'sweep'));
  }, HOUR);

  async function close(): Promise<void> {
    clearInterval(sweeper);
    const impatience = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE);
    await Promise.all([app.close(), jobs.stop(SHUTDOWN_GRACE)]);
    clearTimeout(impatience);
    await Promise.all([database.close(), firebase.close()]);
  }

  try {
    await blaming('DATA_DIR', () => files.sweepStaging(clock()));
    await app.ready();
    const url = await blaming('HOST or PORT', () => app.listen({ host: settings.HOST, port: settings.PORT }));
    jobs.start();
    if (!firebase.canPush) log('Push is off: GOOGLE_APPLICATION_CREDENTIALS is not set.');
    if (!firebase.canManageUsers)
      log('Until it is, revoked sessions go unnoticed, and deleted accounts stay in Firebase.');
    return { url, app, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
