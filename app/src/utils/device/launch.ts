import { startWithBuiltInKey } from './crashReports';
import { listenForTaps } from './push';

export function prepareLaunch(): void {
  startWithBuiltInKey();
  listenForTaps();
}
