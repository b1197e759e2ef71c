import Bugsnag from '@bugsnag/js';
import { QUIET_NOTIFIER, scrubCrashReport } from '@tenant-resident/contract';
import type { ReportCrash, StartCrashReports } from './types';

export const startCrashReports: StartCrashReports = ({ bugsnag }) => {
  if (!bugsnag || Bugsnag.isStarted()) return;
  const { api_key: apiKey, notify_url: url } = bugsnag;
  Bugsnag.start({
    ...QUIET_NOTIFIER,
    apiKey,
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
    onError: (report) => scrubCrashReport(report),
    ...(url && { endpoints: { notify: url, sessions: url } }),
  });
};

export const reportCrash: ReportCrash = (error) => {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
};
