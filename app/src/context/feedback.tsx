import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ApiFailure, explain, failureOf } from '../utils/api/failure';
import { reportCrash } from '../utils/device/crashReports';
import { createRequiredContext } from './createRequiredContext';

const TOAST_MS = 5000;

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Feedback {
  toast(message: string): void;
  toastFailure(error: unknown): void;
  confirm(question: Question): Promise<boolean>;
}

interface Shown {
  toast: { message: string } | undefined;
  question: (Question & { answer(confirmed: boolean): void }) | undefined;
}

const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('FeedbackProvider');
const [ShownContext, useShownFeedback] = createRequiredContext<Shown>('FeedbackProvider');
export { useFeedback, useShownFeedback };

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Shown['toast']>();
  const [question, setQuestion] = useState<Shown['question']>();

  useEffect(() => {
    if (!toast) return undefined;
    // The keyboard would cover it.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo<Feedback>(
    () => ({
      toast: (message) => setToast({ message }),
      toastFailure(error) {
        if (error instanceof Error && !(error instanceof ApiFailure)) reportCrash(error);
        const failure = failureOf(error);
        // These two change the whole screen, which says enough.
        if (failure.kind !== 'no_access' && failure.kind !== 'signed_out') setToast({ message: explain(failure) });
      },
      confirm: (asked) =>
        new Promise((resolve) => {
          function answer(confirmed: boolean): void {
            setQuestion(undefined);
            resolve(confirmed);
          }
          setQuestion({ ...asked, answer });
        }),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <ShownContext value={{ toast, question }}>{children}</ShownContext>
    </FeedbackContext>
  );
}
