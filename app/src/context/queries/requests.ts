import { useQueryClient } from '@tanstack/react-query';
import type { RequestDetail, RequestStatus, ServiceRequest } from '@tenant-resident/contract';
import type { Loadable, Paged } from '../../utils/loadable';
import { useApi, usePlace } from '../session';
import { findListed, outdate } from './cache';
import { keys } from './keys';
import { usePages, useRecord } from './load';
import { showEvent } from './sent';

export function useRequests(status: RequestStatus | undefined): Paged<ServiceRequest> {
  const api = useApi();
  const building_id = usePlace().building.id;
  return usePages(keys.requests(building_id, status), (cursor) =>
    api('listRequests', { query: { building_id, status, cursor } }),
  );
}

export function useRequest(id: string): Loadable<RequestDetail | ServiceRequest> {
  const api = useApi();
  const client = useQueryClient();
  return useRecord({ queryKey: keys.request(id), queryFn: () => api('getRequest', { params: { id } }) }, () =>
    findListed<ServiceRequest>(client, 'requests', id),
  );
}

export function useChangeStatus(id: string): (to_status: RequestStatus) => Promise<void> {
  const api = useApi();
  const client = useQueryClient();
  return async (to_status) => {
    try {
      showEvent(client, await api('createRequestEvent', { params: { id }, body: { to_status } }));
    } catch (error) {
      // Someone else may have moved it first.
      void outdate(client, 'request');
      throw error;
    }
  };
}
