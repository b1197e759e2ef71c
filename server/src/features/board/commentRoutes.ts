import { maySeePost, requireCommentRemover } from '../../access';
import { newId } from '../../db/ids';
import type { Handlers } from '../../http/call';
import { createOnce } from '../../http/idempotency';
import type { Services } from '../../services';
import { authorIfEntitled } from '../push/announce';
import { listComments, requireComment } from './comments';
import { openPost } from './routes';
import { updatePost } from './store';

export function commentRoutes({ announce }: Services): Handlers<'listComments' | 'createComment' | 'deleteComment'> {
  return {
    listComments: async (call) => listComments(call.db, (await openPost(call, call.params.id)).id, call.query.cursor),

    createComment: ({ params, body, idempotency, write }) =>
      write(async (view) => {
        const { db, caller, now } = view;
        const post = await openPost(view, params.id);
        const id = await createOnce(view, idempotency, async () => {
          const comment = { id: newId(), post_id: post.id, author_id: caller.userId, text: body.text };
          await db
            .insertInto('comments')
            .values({ ...comment, created_at: now.toISOString() })
            .execute();
          await updatePost(db, post, { comment_count: post.comment_count + 1 });
          const user_id = await authorIfEntitled(db, post.author_id, (author) => maySeePost(author, post));
          await announce(view, { type: 'board', id: post.id }, 'post_comment', { user_id });
          return comment.id;
        });
        return requireComment(db, post.id, id);
      }),

    deleteComment: ({ params, write }) =>
      write(async (view) => {
        const post = await openPost(view, params.id);
        const comment = await requireComment(view.db, post.id, params.comment_id);
        requireCommentRemover(view.caller, post, comment);
        await view.db.deleteFrom('comments').where('id', '=', comment.id).execute();
        await updatePost(view.db, post, { comment_count: post.comment_count - 1 });
      }),
  };
}
