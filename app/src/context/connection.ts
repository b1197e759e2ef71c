import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { online } from '../utils/api/connection';
import type { Signal } from '../utils/signal';

export function useSignal<Value>(signal: Signal<Value>): Value {
  return useSyncExternalStore(signal.subscribe, signal.get);
}

export const useOnline = (): boolean => useSignal(online);

/** Runs at once, and whenever the app returns to the foreground or gets its connection back. */
export function useCatchUp(catchUp: () => unknown, subject?: unknown): void {
  const run = useEffectEvent(catchUp);
  useEffect(() => {
    run();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && run());
    const unsubscribe = online.subscribe((isOnline) => isOnline && run());
    return () => {
      foreground.remove();
      unsubscribe();
    };
  }, [subject]);
}
