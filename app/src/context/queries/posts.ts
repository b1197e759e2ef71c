import { useQueryClient } from '@tanstack/react-query';
import type { Comment, Post, PostChange, PostDetail } from '@tenant-resident/contract';
import type { LocalFile } from '../../utils/device/types';
import type { Loadable, Paged } from '../../utils/loadable';
import { useApi, usePlace } from '../session';
import { dropListed, editLists, findListed, outdate } from './cache';
import { keys } from './keys';
import { usePages, useRecord } from './load';

export function usePosts(list: 'feed' | 'review'): Paged<Post> {
  const api = useApi();
  const building_id = usePlace().building.id;
  const review = list === 'review' || undefined;
  return usePages(keys.posts(building_id, list), (cursor) =>
    api('listPosts', { query: { building_id, review, cursor } }),
  );
}

export function usePost(id: string): Loadable<PostDetail | Post> {
  const api = useApi();
  const client = useQueryClient();
  return useRecord({ queryKey: keys.post(id), queryFn: () => api('getPost', { params: { id } }) }, () =>
    findListed<Post>(client, 'posts', id),
  );
}

export function useComments(id: string): Paged<Comment> {
  const api = useApi();
  return usePages(keys.comments(id), (cursor) => api('listComments', { params: { id }, query: { cursor } }));
}

interface PostActions {
  change(id: string, body: PostChange, files?: LocalFile[], onProgress?: (share: number) => void): Promise<void>;
  remove(id: string): Promise<void>;
  report(id: string): Promise<void>;
  removeComment(comment: Comment): Promise<void>;
}

export function usePostActions(): PostActions {
  const api = useApi();
  const client = useQueryClient();
  return {
    async change(id, body, files, onProgress) {
      const post = await api('updatePost', { params: { id }, body, files, onProgress });
      client.setQueryData(keys.post(id), post);
      editLists<Post>(client, ['posts'], ({ items }) => items.map((item) => (item.id === id ? post : item)));
      void outdate(client, 'posts', 'home');
    },
    async remove(id) {
      await api('deletePost', { params: { id } });
      dropListed(client, ['posts'], id);
      client.removeQueries({ queryKey: keys.post(id) });
      void outdate(client, 'posts', 'home');
    },
    async report(id) {
      await api('reportPost', { params: { id } });
      void outdate(client, 'post', 'posts', 'home');
    },
    async removeComment({ id, post_id }) {
      await api('deleteComment', { params: { id: post_id, comment_id: id } });
      dropListed(client, keys.comments(post_id), id);
      void outdate(client, 'comments', 'post', 'posts', 'home');
    },
  };
}
