import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, NewRequest } from '@tenant-resident/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { optionsOf } from '../../components/Choices';
import { Spinner } from '../../components/LoadState';
import { ScrollPage } from '../../components/ScrollPage';
import { useFeedback } from '../../context/feedback';
import { type Unsent, useSend, useUnsent } from '../../context/outbox';
import { usePlace } from '../../context/session';
import { REQUEST_CATEGORY_LABELS } from '../../utils/text/labels';
import { type ScreenProps, useStack } from '../navigation/routes';
import { FormChoices, FormText, FormToggle, SubmitButton } from '../shared/fields';
import { FormPhotos, Photos } from '../shared/FormPhotos';
import { StackPage } from '../shared/StackPage';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useSubmit } from '../shared/useSubmit';

const RequestValues = NewRequest.omit({ unit_id: true }).extend({ photos: Photos });

function RequestForm({ unsent }: { unsent: Unsent | null }): ReactElement {
  const navigation = useStack();
  const { unit } = usePlace().session;
  const send = useSend(unsent);
  const { toast } = useFeedback();
  const earlier = unsent?.item.kind === 'request' ? unsent.item.payload : undefined;
  const form = useForm({
    resolver: zodResolver(RequestValues),
    defaultValues: {
      category: undefined,
      title: '',
      description: '',
      access_allowed: false,
      ...earlier,
      photos: unsent?.photos ?? [],
    },
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty, form.formState.isSubmitting);

  const submit = useSubmit(form, async ({ photos, ...request }, onProgress) => {
    const outcome = await send({ kind: 'request', payload: { ...request, unit_id: unit?.id } }, photos, onProgress);
    if (outcome !== 'queued') return leave(() => navigation.replace('Request', { id: outcome.record.id }));
    toast('Saved on this device. The office has not received it yet.');
    leave(navigation.goBack);
  });

  return (
    <ScrollPage>
      <FormChoices control={control} name="category" label="Category" options={optionsOf(REQUEST_CATEGORY_LABELS)} />
      <FormText control={control} name="title" label="Title" />
      <FormText
        control={control}
        name="description"
        label="Description"
        hint="What is wrong, where, and since when?"
        multiline
      />
      <FormPhotos
        control={control}
        name="photos"
        label={`Photos (up to ${LIMITS.photosPerRequest}, optional)`}
        max={LIMITS.photosPerRequest}
      />
      <FormToggle
        control={control}
        name="access_allowed"
        label="Access allowed when absent"
        hint="Staff may let themselves in for this repair."
      />
      <SubmitButton label="Submit request" {...submit} />
    </ScrollPage>
  );
}

export function RequestFormScreen({ route }: ScreenProps<'RequestForm'>): ReactElement {
  const unsent = useUnsent(route.params?.unsent);
  return <StackPage>{unsent === undefined ? <Spinner /> : <RequestForm unsent={unsent} />}</StackPage>;
}
