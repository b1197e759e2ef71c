import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../styles/theme';
import { space, wrappingRow } from '../styles/tokens';
import { hasFailed, type OutboxItem } from '../utils/outbox/item';
import { counted, dotted } from '../utils/text/labels';
import { Button } from './Button';
import { Tag } from './Tag';
import { Text } from './Text';

const KINDS = { request: 'Request', post: 'Post', comment: 'Comment' };

interface Props {
  item: OutboxItem;
  /** Absent where the account has no home to send it to. */
  actions?: { retry(): unknown; edit(): unknown };
  onDiscard(): unknown;
}

function wordsOf({ kind, payload }: OutboxItem): { title?: string; text: string } {
  if (kind === 'comment') return { text: payload.text };
  return { title: payload.title, text: kind === 'post' ? payload.body : payload.description };
}

export function OutboxCard({ item, actions, onDiscard }: Props): ReactElement {
  const colors = useColors();
  const failed = hasFailed(item) || !actions;
  const { title, text } = wordsOf(item);
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: failed ? colors.danger : colors.outline }]}
    >
      <View style={wrappingRow}>
        {failed ? <Tag label="Not sent" tone="danger" /> : <Tag label="Pending" tone="warning" />}
        <Text preset="note">
          {dotted(KINDS[item.kind], item.photos.length > 0 && counted(item.photos.length, 'photo'))}
        </Text>
      </View>
      {title && (
        <Text preset="strong" selectable>
          {title}
        </Text>
      )}
      <Text preset="detail" color="ink" selectable numberOfLines={failed ? undefined : 3}>
        {text}
      </Text>
      {item.kind === 'request' && (
        <Text preset="label" color="warning">
          The office has not received this request. If it is urgent, call them.
        </Text>
      )}
      <Text preset="detail">{failed ? item.last_error : 'It will be sent as soon as the server can be reached.'}</Text>
      <View style={wrappingRow}>
        {failed && actions && <Button icon="refresh-cw" label="Not sent – retry" onPress={actions.retry} />}
        {failed && actions && <Button preset="plain" label="Edit" onPress={actions.edit} />}
        <Button preset="plain" label="Discard" onPress={onDiscard} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, paddingBottom: space.sm, borderWidth: 1, borderStyle: 'dashed' },
});
