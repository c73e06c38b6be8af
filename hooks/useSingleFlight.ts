import { useRef, useState } from 'react';

/** Ignores calls while the last one runs, so a double tap acts once. */
export function useSingleFlight<Args extends unknown[]>(
  job: (...args: Args) => Promise<unknown>,
): [run: (...args: Args) => Promise<void>, busy: boolean] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await job(...args);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [run, busy];
}
