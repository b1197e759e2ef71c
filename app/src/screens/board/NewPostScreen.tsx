import type { ReactElement } from 'react';
import { Spinner } from '../../components/LoadState';
import { useFeedback } from '../../context/feedback';
import { useSend, useUnsent } from '../../context/outbox';
import { usePlace } from '../../context/session';
import type { ScreenProps } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { PostForm } from './PostForm';

export function NewPostScreen({ route }: ScreenProps<'NewPost'>): ReactElement {
  const { building, buildings, isStaffOf } = usePlace();
  const { toast } = useFeedback();
  const unsent = useUnsent(route.params?.unsent);
  const send = useSend(unsent ?? null);
  if (unsent === undefined) return <Spinner />;

  const earlier = unsent?.item.kind === 'post' ? unsent.item.payload : undefined;
  // An edited post still goes to the board that it was written for.
  const building_id = (buildings.find(({ id }) => id === earlier?.building_id) ?? building).id;
  return (
    <StackPage>
      <PostForm
        initial={earlier}
        initialPhotos={unsent?.photos ?? []}
        offersNotice={isStaffOf(building_id)}
        submitLabel="Publish"
        save={async (content, photos, onProgress) => {
          const outcome = await send({ kind: 'post', payload: { ...content, building_id } }, photos, onProgress);
          toast(outcome === 'queued' ? 'Saved on this device. It will be published later.' : 'Published.');
        }}
      />
    </StackPage>
  );
}
