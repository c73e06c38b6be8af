import { useState } from 'react';

import type { en } from '@/constants/strings/en';
import type { ProductId } from '@/domain/entitlement';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useAppState, useTracker } from '@/hooks/useTracker';
import type { AppState } from '@/store/core';

export type StoreMessage = keyof typeof en.storeMessages;
type Button = ProductId | 'restore';

export interface StoreReply {
  busy: boolean;
  /** Calls the store for this button. Null leaves no message. */
  ask(button: Button, call: () => Promise<StoreMessage | null>): Promise<void>;
  messageAt(button: Button): StoreMessage | undefined;
}

/** What a message rests on: the plan or, for trouble, that the store has not answered since. */
const causeOf = ({ access, entitlement, storeAnswers }: AppState, message?: StoreMessage): string =>
  [
    access.full,
    entitlement.productId,
    (message === 'offline' || message === 'unavailable') && storeAnswers,
  ].join();

/** The store's last reply, which ends when its cause does. */
export function useStoreReply(): StoreReply {
  const { store } = useTracker();
  const [reply, setReply] = useState<{ button: Button; message: StoreMessage; cause: string }>();
  const cause = useAppState((state) => causeOf(state, reply?.message));
  if (reply && reply.cause !== cause && reply.cause !== causeOf(store.getState(), reply.message))
    setReply(undefined);
  const [ask, busy] = useSingleFlight<Parameters<StoreReply['ask']>>(async (button, call) => {
    setReply(undefined);
    const message = await call();
    if (message) setReply({ button, message, cause: causeOf(store.getState(), message) });
  });
  return { ask, busy, messageAt: (button) => (reply?.button === button ? reply.message : undefined) };
}
