import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { online } from '../utils/api/connection';
import type { LocalFile } from '../utils/device/types';
import type { Draft, OutboxItem, Sent } from '../utils/outbox/item';
import { Outbox, type Submission } from '../utils/outbox/outbox';
import { OutboxStore } from '../utils/outbox/store';
import { ignore } from '../utils/storage';
import { useSignal } from './connection';
import { createRequiredContext } from './createRequiredContext';
import { useAccount } from './session';

const [OutboxContext, useOutbox] = createRequiredContext<Outbox>('OutboxProvider');
export { useOutbox };

export function OutboxProvider({ children }: PropsWithChildren): ReactElement {
  const { account, tracker, state } = useAccount();
  const [outbox] = useState(
    () => new Outbox(new OutboxStore(account.storage, account.keptPhotos), tracker.api, online),
  );
  const tenancyId = state.status === 'ready' ? state.session.tenancy_id : undefined;

  useEffect(() => void outbox.store.load().catch(ignore), [outbox]);
  useEffect(() => (tenancyId === undefined ? undefined : outbox.start(tenancyId)), [outbox, tenancyId]);
  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

/** What waits or has failed, without an item that its form still shows. */
export function useOutboxItems(): OutboxItem[] {
  const outbox = useOutbox();
  const inForm = useSignal(outbox.inForm);
  return (useSignal(outbox.store.items) ?? []).filter((item) => item.id !== inForm);
}

export interface Unsent {
  item: OutboxItem;
  photos: LocalFile[];
}

/** The failed item that a form opens with. Null if there is none, and undefined while it is being read. */
export function useUnsent(id: string | undefined): Unsent | null | undefined {
  const { store } = useOutbox();
  const [found, setFound] = useState<{ id: string; unsent: Unsent | null }>();

  useEffect(() => {
    if (!id) return;
    void store.load().then(async (items) => {
      const item = items.find((candidate) => candidate.id === id);
      setFound({ id, unsent: item ? { item, photos: await store.photosOf(item) } : null });
    });
  }, [id, store]);

  if (!id) return null;
  return found?.id === id ? found.unsent : undefined;
}

type Send = (draft: Draft, files?: LocalFile[], onProgress?: Submission['onProgress']) => Promise<Sent | 'queued'>;

const contentOf = ({ kind, payload }: Draft, files: LocalFile[]): string =>
  JSON.stringify([kind, payload, files.map((file) => file.uri)]);

/** Sends a form's content through the Outbox. The same content keeps its key until it is sent; an edit gets a new one. */
export function useSend(unsent: Unsent | null): Send {
  const outbox = useOutbox();
  const keys = useRef(new Map<string, string>());

  return async (draft, files = [], onProgress) => {
    const content = contentOf(draft, files);
    const unchanged =
      unsent?.photos.length === unsent?.item.photos.length &&
      unsent &&
      content === contentOf(unsent.item, unsent.photos);
    const id = unchanged ? unsent.item.id : (keys.current.get(content) ?? randomUUID());
    keys.current.set(content, id);

    const outcome = await outbox.submit({ id, draft, files, onProgress, replaces: unsent?.item });
    keys.current.clear();
    return outcome;
  };
}
