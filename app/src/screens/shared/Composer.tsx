import { zodResolver } from '@hookform/resolvers/zod';
import { NewComment, NewRequestComment } from '@tenant-resident/contract';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { Text } from '../../components/Text';
import { Input } from '../../components/TextField';
import { useFeedback } from '../../context/feedback';
import { useOutboxItems, useSend, useUnsent } from '../../context/outbox';
import { useColors } from '../../styles/theme';
import { column, fill, row, space } from '../../styles/tokens';
import type { CommentPayload, OutboxItem } from '../../utils/outbox/item';
import { useStack } from '../navigation/routes';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

export function useUnsentComments(recordId: string): OutboxItem[] {
  return useOutboxItems().filter(({ kind, payload }) => kind === 'comment' && payload.id === recordId);
}

interface Props extends Omit<CommentPayload, 'text'> {
  /** A failed comment to edit. */
  unsent: string | undefined;
  /** False once the record takes no comments. The composer then stays only while it holds text. */
  open: boolean;
}

export function Composer({ on, id, unsent: unsentId, open }: Props): ReactElement | null {
  const colors = useColors();
  const navigation = useStack();
  const { toast } = useFeedback();
  const unsent = useUnsent(unsentId) ?? null;
  const send = useSend(unsent);
  const form = useForm({
    resolver: zodResolver(on === 'post' ? NewComment : NewRequestComment),
    defaultValues: { text: '' },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'text' });
  const error = fieldState.error?.message;
  useLeaveGuard(value.trim() !== '', form.formState.isSubmitting);

  useEffect(() => {
    if (unsent?.item.kind !== 'comment') return;
    form.setValue('text', [form.getValues('text').trim(), unsent.item.payload.text].filter(Boolean).join('\n'));
  }, [unsent, form]);

  function stopEditing(): void {
    if (unsentId) navigation.setParams({ unsent: undefined });
  }

  const { submit, busy } = useSubmit(form, async ({ text }) => {
    const outcome = await send({ kind: 'comment', payload: { on, id, text } });
    stopEditing();
    form.reset();
    // In a long thread, its place is out of sight.
    toast(outcome === 'queued' ? 'Saved on this device. It will be sent later.' : 'Comment sent.');
  });

  function type(text: string): void {
    onChange(text);
    // What is written next is a new comment, and must not replace the failed one.
    if (text === '') stopEditing();
  }

  if (!open && value === '') return null;
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.hairline }]}>
      <View style={styles.content}>
        {!open && <Text preset="detail">This takes no more comments.</Text>}
        <FieldError error={error} />
        <View style={styles.line}>
          <Input
            ref={ref}
            label="Comment"
            placeholder="Write a comment"
            multiline
            {...(Platform.OS === 'web' && { rows: 1 })}
            value={value}
            onChangeText={type}
            error={error}
            readOnly={busy}
            style={styles.input}
          />
          <Button preset="primary" icon="send" iconOnly label="Send comment" busy={busy} onPress={submit} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { ...column, gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { ...row, alignItems: 'flex-end' },
  input: { ...fill, maxHeight: 132 },
});
