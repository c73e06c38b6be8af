import { useRef, useState } from 'react';

/** A job that is over sooner never looks busy, which would only be a flicker. */
const BUSY_AFTER_MS = 200;

/** Ignores calls while the last one runs, so a double tap acts once. */
export function useSingleFlight<Args extends unknown[]>(
  job: (...args: Args) => Promise<unknown>,
): [run: (...args: Args) => Promise<void>, busy: boolean] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    try {
      await job(...args);
    } finally {
      running.current = false;
      clearTimeout(timer);
      setBusy(false);
    }
  }
  return [run, busy];
}
