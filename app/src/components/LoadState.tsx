import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../styles/theme';
import { space } from '../styles/tokens';
import { SOMETHING_WENT_WRONG } from '../utils/api/failure';
import type { Loadable } from '../utils/loadable';
import { Button } from './Button';
import { type Emptiness, EmptyState } from './EmptyState';
import { Notice } from './Notice';

type Source = Pick<Loadable<unknown>, 'status' | 'refresh'>;

const NOT_SAVED: Emptiness = {
  icon: 'wifi-off',
  title: 'You are offline',
  hint: 'This will load when you are connected again.',
};

export function Spinner(): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={useColors().muted} style={styles.spinner} />;
}

/** Stands in for data that is not there. */
export function LoadState({ source, offline = NOT_SAVED }: { source: Source; offline?: Emptiness }): ReactElement {
  if (source.status === 'offline') return <EmptyState {...offline} />;
  if (source.status === 'gone')
    return <EmptyState icon="slash" title="This is no longer available." hint="It may have been removed." />;
  if (source.status !== 'failed') return <Spinner />;
  return (
    <EmptyState icon="alert-circle" title={SOMETHING_WENT_WRONG}>
      <Button label="Try again" onPress={source.refresh} />
    </EmptyState>
  );
}

/** Stands above data that is there but could not be brought up to date. */
export function StaleNotice({ source }: { source: Loadable<unknown> }): ReactElement | null {
  if (source.status !== 'failed' || source.data === undefined) return null;
  return (
    <Notice tone="warning" icon="alert-circle" text="This could not be refreshed, and may be out of date.">
      <Button label="Try again" onPress={source.refresh} />
    </Notice>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
