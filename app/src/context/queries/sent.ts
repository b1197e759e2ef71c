import type { QueryClient } from '@tanstack/react-query';
import type { Comment, Post, RequestDetail, RequestEvent, ServiceRequest } from '@tenant-resident/contract';
import type { Sent } from '../../utils/outbox/item';
import { editLists, outdate } from './cache';
import { keys } from './keys';

export function showEvent(client: QueryClient, event: RequestEvent): void {
  client.setQueryData<RequestDetail>(keys.request(event.request_id), (request) => {
    if (!request || request.events.some(({ id }) => id === event.id)) return undefined;
    const moved = event.to_status && { status: event.to_status, next_statuses: [] };
    return { ...request, ...moved, events: [...request.events, event] };
  });
  void outdate(client, 'request', 'requests', 'home');
}

/** Puts what the Outbox has sent where its pending card stood. */
export function showSent(client: QueryClient, { kind, record }: Sent): void {
  if (kind === 'request') {
    client.setQueryData(keys.request(record.id), record);
    editLists<ServiceRequest>(client, keys.requests(record.building_id, undefined), ({ items }, page) =>
      page === 0 ? [record, ...items] : items,
    );
    void outdate(client, 'requests', 'home');
  } else if (kind === 'post') {
    client.setQueryData(keys.post(record.id), record);
    editLists<Post>(client, keys.posts(record.building_id, 'feed'), ({ items }, page) =>
      page === 0 ? [record, ...items].sort((a, b) => Number(b.pinned) - Number(a.pinned)) : items,
    );
    void outdate(client, 'posts', 'home');
  } else if (kind === 'post_comment') {
    editLists<Comment>(client, keys.comments(record.post_id), ({ items, next_cursor }) =>
      next_cursor ? items : [...items, record],
    );
    void outdate(client, 'comments', 'post', 'posts', 'home');
  } else {
    showEvent(client, record);
  }
}
