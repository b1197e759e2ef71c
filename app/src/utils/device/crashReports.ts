import Bugsnag from '@bugsnag/react-native';
import { scrubCrashReport } from '@tenant-resident/contract';
import type { ReportCrash, StartCrashReports } from './types';

/** The same key makes the config plugin start Bugsnag natively, without which this would throw. */
export function startWithBuiltInKey(): void {
  if (!process.env.EXPO_PUBLIC_BUGSNAG_API_KEY) return;
  Bugsnag.start({ onError: (report) => scrubCrashReport(report), onBreadcrumb: () => false, logger: null });
}

/** A phone's key is built in, so the server's is not used. */
export const startCrashReports: StartCrashReports = () => undefined;

export const reportCrash: ReportCrash = (error) => {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
};
