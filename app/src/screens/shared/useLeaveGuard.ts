import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFeedback } from '../../context/feedback';
import { warnBeforeUnload } from '../../utils/device/unload';
import { useStack } from '../navigation/routes';

/** Asks before the screen is left with unsent input. The returned function leaves without asking, once it is sent. */
export function useLeaveGuard(hasInput: boolean): (leave: () => void) => void {
  const navigation = useStack();
  const { confirm } = useFeedback();
  const [exit, setExit] = useState<{ leave(): void }>();
  const guarded = hasInput && !exit;

  usePreventRemove(guarded, async ({ data }) => {
    const question = {
      title: 'Discard what you entered?',
      message: 'It has not been sent.',
      cancelLabel: 'Keep editing',
    };
    if (await confirm({ ...question, confirmLabel: 'Discard', destructive: true })) navigation.dispatch(data.action);
  });
  useEffect(() => (guarded ? warnBeforeUnload() : undefined), [guarded]);
  // A push may have opened another screen in the meantime, which must not be the one that closes.
  useEffect(() => {
    if (!exit) return undefined;
    return navigation.isFocused() ? exit.leave() : navigation.addListener('focus', exit.leave);
  }, [exit, navigation]);

  return (leave) => setExit({ leave });
}
