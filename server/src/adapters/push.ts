import { errorCode, type PushData } from '@tenant-resident/contract';
import { getMessaging } from 'firebase-admin/messaging';
import type { Firebase } from './firebase';

export interface PushMessage {
  token: string;
  data: PushData;
  title: string;
  body: string;
}

/** Throws when the message should be tried again. */
export type PushSender = (message: PushMessage) => Promise<'sent' | 'dead_token'>;

export function createPushSender({ app }: Firebase): PushSender {
  const messaging = getMessaging(app);

  return async ({ token, data, title, body }) => {
    try {
      // The tag and the collapse id make later news of one record replace the earlier on the phone.
      await messaging.send({
        token,
        data,
        notification: { title, body },
        android: { priority: 'high', notification: { channelId: data.type, tag: data.id } },
        apns: { headers: { 'apns-collapse-id': data.id }, payload: { aps: { sound: 'default' } } },
      });
      return 'sent';
    } catch (error) {
      if (errorCode(error) === 'messaging/registration-token-not-registered') return 'dead_token';
      throw error;
    }
  };
}
