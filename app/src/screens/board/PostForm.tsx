import { zodResolver } from '@hookform/resolvers/zod';
import { type NewPost, PostText } from '@tenant-resident/contract';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { DayField } from '../../components/DayField';
import { ScrollPage } from '../../components/ScrollPage';
import type { LocalFile } from '../../utils/device/types';
import { dayOf, endOf } from '../../utils/text/dates';
import { useStack } from '../navigation/routes';
import { FormText, FormToggle, SubmitButton } from '../shared/fields';
import { FormPhotos, Photos } from '../shared/FormPhotos';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useSubmit } from '../shared/useSubmit';

const PostValues = PostText.extend({
  photo: Photos,
  is_notice: z.boolean(),
  expires: z.boolean(),
  day: z.string(),
}).refine(({ is_notice, expires, day }) => !is_notice || !expires || /^2\d{3}-/.test(day), {
  path: ['day'],
  error: 'Choose a date.',
});

export type PostContent = Omit<NewPost, 'building_id'>;

interface Props {
  initial: PostContent | undefined;
  initialPhotos: LocalFile[];
  offersNotice: boolean;
  submitLabel: string;
  save(content: PostContent, photos: LocalFile[], onProgress: (share: number) => void): Promise<void>;
}

export function PostForm({ initial, initialPhotos, offersNotice, submitLabel, save }: Props): ReactElement {
  const navigation = useStack();
  const initialEnd = initial?.pinned_until;
  const form = useForm({
    resolver: zodResolver(PostValues),
    defaultValues: {
      title: initial?.title ?? '',
      body: initial?.body ?? '',
      photo: initialPhotos,
      is_notice: offersNotice && Boolean(initial?.is_notice),
      expires: Boolean(initialEnd),
      day: dayOf(initialEnd ?? new Date()),
    },
  });
  const { control } = form;
  const [isNotice, hasEnd] = useWatch({ control, name: ['is_notice', 'expires'] });
  const { field: dayField, fieldState: dayState } = useController({ control, name: 'day' });
  const leave = useLeaveGuard(form.formState.isDirty, form.formState.isSubmitting);

  const submit = useSubmit(form, async ({ title, body, photo, is_notice, expires, day }, onProgress) => {
    // An untouched date keeps its moment, also when it is edited from another time zone.
    const end = (): string => (initialEnd && day === dayOf(initialEnd) ? initialEnd : endOf(day));
    await save({ title, body, is_notice, pinned_until: is_notice && expires ? end() : null }, photo, onProgress);
    leave(navigation.goBack);
  });

  return (
    <ScrollPage>
      <FormText control={control} name="title" label="Title" />
      <FormText control={control} name="body" label="Text" hint="Everyone in the building can read it." multiline />
      <FormPhotos control={control} name="photo" label="Photo (optional)" max={1} />
      {offersNotice && (
        <View>
          <FormToggle
            control={control}
            name="is_notice"
            label="Official notice"
            hint="Pinned at the top. Residents get a notification."
          />
          {isNotice && <FormToggle control={control} name="expires" label="Unpin after a date" />}
        </View>
      )}
      {isNotice && hasEnd && (
        <DayField
          label="Pinned until the end of"
          value={dayField.value}
          onChange={dayField.onChange}
          error={dayState.error?.message}
        />
      )}
      <SubmitButton label={submitLabel} {...submit} />
    </ScrollPage>
  );
}
