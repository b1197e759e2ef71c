import type { PostDetail } from '@tenant-resident/contract';
import { chosenPlace, chosenStaffPlace, isStaffOf, ownPost, visiblePost } from '../../access';
import { AFTER_ALL } from '../../db/ids';
import type { Handlers, View } from '../../http/call';
import { createOnce } from '../../http/idempotency';
import { readCursor, toPage } from '../../http/paging';
import type { Services } from '../../services';
import { withPhotos } from '../files/storage';
import type { Feed } from './feed';
import { deletePost, editPost, moderatePost, publishPost, reportPost } from './rules';
import { findPost, hasReported, type PostRow, postsToReview, presentPost } from './store';

export async function openPost({ db, caller }: View, id: string): Promise<PostRow> {
  return visiblePost(caller, await findPost(db, id));
}

async function postDetail(view: View, post: PostRow): Promise<PostDetail> {
  return Object.assign(presentPost(post, view.links, view.now.toISOString()), {
    report_count: isStaffOf(view.caller, post) ? post.report_count : undefined,
    reported_by_me: await hasReported(view.db, post.id, view.caller.userId),
  });
}

export function postRoutes(
  services: Services,
  feed: Feed,
): Handlers<'listPosts' | 'createPost' | 'getPost' | 'updatePost' | 'deletePost' | 'reportPost'> {
  const { announce } = services;
  return {
    async listPosts(call) {
      const { db, caller, query, links } = call;
      if (!query.review) return feed.page(call, chosenPlace(caller, query.building_id), query.cursor);

      const buildingId = chosenStaffPlace(caller, query.building_id).building.id;
      const rows = await postsToReview(db, { buildingId, before: readCursor(query.cursor) ?? AFTER_ALL });
      const now = call.now.toISOString();
      return toPage(rows, (row) => Object.assign(presentPost(row, links, now), { report_count: row.report_count }));
    },

    createPost: ({ body, uploads, idempotency, write }) =>
      withPhotos(services, 'photo', uploads, ([photoKey], keep) =>
        write(async (view) => {
          const id = await createOnce(view, idempotency, async () => {
            await keep(view.db);
            return publishPost(view, body, photoKey, announce);
          });
          // A repeat must hear that the post arrived, also if it has been hidden since.
          return postDetail(view, ownPost(view.caller, await findPost(view.db, id)));
        }),
      ),

    getPost: async (call) => postDetail(call, await openPost(call, call.params.id)),

    updatePost: ({ params, body: { hidden, ...change }, uploads, write }) =>
      withPhotos(services, 'photo', uploads, ([photoKey], keep) =>
        write(async (view) => {
          const post = await openPost(view, params.id);
          if (hidden !== undefined) await moderatePost(view, post, hidden);
          if (photoKey || Object.keys(change).length > 0) await editPost(view, post, change, photoKey, announce);
          await keep(view.db);
          return postDetail(view, await openPost(view, post.id));
        }),
      ),

    deletePost: ({ params, write }) => write(async (view) => deletePost(view, await openPost(view, params.id))),

    reportPost: ({ params, write }) => write(async (view) => reportPost(view, await openPost(view, params.id))),
  };
}
