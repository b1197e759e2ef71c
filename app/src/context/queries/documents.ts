import { useQueryClient } from '@tanstack/react-query';
import { type Document, type DocumentLink, type NewDocument, pdfFileName } from '@tenant-resident/contract';
import { downloads } from '../../utils/device/downloads';
import type { LocalFile } from '../../utils/device/types';
import type { Loadable, Paged } from '../../utils/loadable';
import { useApi, usePlace } from '../session';
import { dropListed, findListed, outdate } from './cache';
import { keys } from './keys';
import { usePages, useRecord } from './load';

export function useDocuments(search: string): Paged<Document> {
  const api = useApi();
  const building_id = usePlace().building.id;
  return usePages(
    keys.documents(building_id, search),
    (cursor) => api('listDocuments', { query: { building_id, q: search || undefined, cursor } }),
    { isSearch: search !== '' },
  );
}

export function useListedDocument(id: string): Document | undefined {
  return findListed(useQueryClient(), 'documents', id);
}

/** Fetched once for each opening: a new link would reload the viewer under the reader. */
export function useDocumentLink(id: string): Loadable<DocumentLink> {
  const api = useApi();
  return useRecord({
    queryKey: keys.documentLink(id),
    queryFn: () => api('getDocumentLink', { params: { id } }),
    staleTime: 'static',
    gcTime: 0,
    meta: { saved: false },
  });
}

interface DocumentActions {
  upload(body: NewDocument, file: LocalFile, onProgress: (share: number) => void): Promise<void>;
  download(id: string, title: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export function useDocumentActions(): DocumentActions {
  const api = useApi();
  const client = useQueryClient();
  return {
    async upload(body, file, onProgress) {
      await api('createDocument', { body, files: [file], onProgress });
      void outdate(client, 'documents', 'home');
    },
    async download(id, title) {
      const { download_url } = await api('getDocumentLink', { params: { id } });
      await downloads.save(download_url, pdfFileName(title));
    },
    async remove(id) {
      await api('deleteDocument', { params: { id } });
      dropListed(client, ['documents'], id);
      void outdate(client, 'documents', 'home');
    },
  };
}
