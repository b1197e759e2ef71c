import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import { PushData } from '@tenant-resident/contract';
import { Signal } from '../signal';
import { ignore } from '../storage';
import {
  clearNotifications,
  initialNotificationData,
  prepareNotifications,
  showNotification,
  watchNotificationTaps,
} from './notifications';
import type { Push } from './types';

/** A tap can come before there is a screen to open. */
const waitingTap = new Signal<PushData | undefined>(undefined);

let prepared: Promise<void> | undefined;

function noteTap(data: unknown): void {
  const tap = PushData.safeParse(data);
  if (tap.success) waitingTap.set(tap.data);
}

/** Must run as the bundle loads: a tap arrives through either library, also while no screen is mounted. */
export function listenForTaps(): void {
  // The system shows a message in the background, but the library warns unless it has a handler.
  setBackgroundMessageHandler(getMessaging(), () => Promise.resolve());
  onNotificationOpenedApp(getMessaging(), (message) => noteTap(message.data));
  watchNotificationTaps(noteTap);
}

export const push: Push = {
  async getToken() {
    // Once a launch: Android's prompt brings the app back to the foreground, which would ask again.
    await (prepared ??= prepareNotifications().catch(ignore));
    return getToken(getMessaging());
  },
  async deleteToken() {
    await clearNotifications();
    await deleteToken(getMessaging());
  },
  onTokenRefresh: (listener) => onTokenRefresh(getMessaging(), listener),
  onMessage: (listener) =>
    onMessage(getMessaging(), async (message) => {
      const { data } = PushData.safeParse(message.data);
      if (!data) return;
      listener();
      await showNotification(data, message.notification ?? {}).catch(ignore);
    }),
  onTap(listener) {
    function deliver(tap: PushData | undefined): void {
      if (!tap) return;
      waitingTap.set(undefined);
      listener(tap);
    }
    deliver(waitingTap.get());
    // Asked only now, since Android can load the bundle for a message long before the tap starts an activity.
    getInitialNotification(getMessaging()).then((message) => noteTap(message?.data), ignore);
    initialNotificationData().then(noteTap, ignore);
    return waitingTap.subscribe(deliver);
  },
};
