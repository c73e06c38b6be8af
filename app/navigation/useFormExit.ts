import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useTranslate } from '@/components/Translation';
import { useConfirm } from '@/components/ui/Confirm';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { Outcome } from '@/store/core';

import { useClose, useNavigator } from './routes';
import { useScreenState } from './Scene';

/** Resolves to whether the form is done. `go` goes on from there, in place of just closing. */
type Finish = (job: () => Promise<boolean>, go?: () => void) => Promise<void>;

/**
 * The ways out of a form. Leaving unsaved typing behind asks first, with `mayLeave` in place of "Discard?" if
 * that is given. `finish` runs one job at a time, and none once the form is done.
 */
export function useFormExit(
  isDirty: boolean,
  mayLeave?: () => Promise<boolean>,
): [finish: Finish, busy: boolean] {
  const t = useTranslate();
  const navigator = useNavigator();
  const close = useClose();
  const confirm = useConfirm();
  const screenState = useScreenState();
  const stage = useRef<'open' | 'finishing' | 'done'>('open');

  const mayDiscard = (): Promise<boolean> =>
    confirm({
      title: t('discard.title'),
      body: t('discard.body'),
      yes: t('discard.yes'),
      no: t('discard.no'),
    });

  usePreventRemove(isDirty, async ({ data }) => {
    // A question asked during a save would outlive its form.
    if (stage.current === 'finishing') return;
    if (stage.current === 'done' || (await (mayLeave ?? mayDiscard)())) navigator.dispatch(data.action);
  });

  return useSingleFlight(async (job: () => Promise<boolean>, go: () => void = close) => {
    // A screen stays tappable while it slides away.
    if (stage.current === 'done') return;
    stage.current = 'finishing';
    // The form's own save must not look to it like news from elsewhere.
    screenState?.pause();
    let isDone = false;
    try {
      isDone = await job();
    } finally {
      stage.current = isDone ? 'done' : 'open';
      if (isDone) go();
      else screenState?.follow();
    }
  });
}

interface FormWrite {
  /** Closes the form if the write is saved. */
  run(write: () => Promise<Outcome>): Promise<void>;
  busy: boolean;
  /** How the last write ended. */
  outcome?: Outcome;
  forgetOutcome(): void;
}

export function useFormWrite(isDirty: boolean): FormWrite {
  const [finish, busy] = useFormExit(isDirty);
  const [outcome, setOutcome] = useState<Outcome>();
  const run: FormWrite['run'] = (write) =>
    finish(async () => {
      const result = await write();
      setOutcome(result);
      return result === 'saved';
    });
  return { run, busy, outcome, forgetOutcome: () => setOutcome(undefined) };
}
