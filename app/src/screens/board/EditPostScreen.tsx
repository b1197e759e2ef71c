import type { Post } from '@tenant-resident/contract';
import { type ReactElement, useState } from 'react';
import { LoadState } from '../../components/LoadState';
import { ScrollPage } from '../../components/ScrollPage';
import { usePost, usePostActions } from '../../context/queries/posts';
import { usePlace } from '../../context/session';
import type { ScreenProps } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { PostForm } from './PostForm';

function EditPost({ post }: { post: Post }): ReactElement {
  const { isStaffOf } = usePlace();
  const { change } = usePostActions();
  const published = post.photo?.thumbnail_url;
  return (
    <PostForm
      initial={post}
      initialPhotos={published ? [{ uri: published, type: 'image/jpeg' }] : []}
      offersNotice={isStaffOf(post.building_id)}
      submitLabel="Save changes"
      save={(content, photos, onProgress) =>
        change(
          post.id,
          { ...content, remove_photo: photos.length === 0 },
          photos.filter(({ uri }) => uri !== published),
          onProgress,
        )
      }
    />
  );
}

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactElement {
  const source = usePost(route.params.id);
  // The form keeps the post as it was opened: a refresh, or its being hidden, must not take typed text away.
  const [opened, setOpened] = useState(source.data);
  if (!opened && source.data) setOpened(source.data);

  return (
    <StackPage>
      {opened ? (
        <EditPost post={opened} />
      ) : (
        <ScrollPage>
          <LoadState source={source} />
        </ScrollPage>
      )}
    </StackPage>
  );
}
