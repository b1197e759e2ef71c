import type { Clock } from './adapters/clock';
import type { ReportFault } from './adapters/crashReports';
import type { FileStore } from './adapters/files';
import type { IdentityProvider } from './adapters/identity';
import type { Database } from './db/database';
import type { LinkSigner } from './features/files/links';
import type { JobRunner } from './features/jobs/runner';
import type { Announce } from './features/push/announce';
import type { Settings } from './settings';

export interface Services {
  settings: Settings;
  clock: Clock;
  database: Database;
  files: FileStore;
  identities: IdentityProvider;
  signer: LinkSigner;
  jobs: JobRunner;
  announce: Announce;
  reportFault: ReportFault;
}
