import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON under keys that share a prefix. */
export class Storage {
  private closed = false;

  constructor(private readonly prefix: string) {}

  async read<Value>(key: string): Promise<Value | undefined> {
    const text = await AsyncStorage.getItem(this.prefix + key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  }

  async readAll<Value>(keyPrefix: string): Promise<Value[]> {
    const entries = await AsyncStorage.multiGet(await this.keys(keyPrefix));
    return entries.flatMap(([, text]) => (text === null ? [] : [JSON.parse(text) as Value]));
  }

  async write(key: string, value: unknown): Promise<void> {
    if (!this.closed) await AsyncStorage.setItem(this.prefix + key, JSON.stringify(value));
  }

  async removeAll(keyPrefix: string): Promise<void> {
    await AsyncStorage.multiRemove(await this.keys(keyPrefix));
  }

  /** Ignores later writes, so that an answer still under way cannot bring wiped data back. */
  close(): void {
    this.closed = true;
  }

  private async keys(keyPrefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.prefix + keyPrefix));
  }
}

export const deviceStorage = new Storage('device/');
export const accountStorage = (uid: string): Storage => new Storage(`account/${encodeURIComponent(uid)}/`);

/** Copies of what the server has. Unlike the Outbox, they can be dropped at any time. */
export const SAVED = 'saved/';

/** For a copy whose loss costs nothing but a wait, such as on a full disk. */
export const ignore = (): undefined => undefined;
