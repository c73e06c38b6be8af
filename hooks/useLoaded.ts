import { useEffect, useState } from 'react';

export interface Loaded<Value> {
  /** Undefined until the current `load` has answered, so a screen never pairs new headings with old figures. */
  value: Value | undefined;
  error: unknown;
  retry(): void;
}

/** Runs `load` whenever it changes, so pass a memoized function, or null when there is nothing to load. */
export function useLoaded<Value>(load: (() => Promise<Value>) | null): Loaded<Value> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ load: unknown; attempt: number; value?: Value; error?: unknown }>();
  useEffect(() => {
    let current = true;
    load?.().then(
      (value) => current && setResult({ load, attempt, value }),
      (error: unknown) => current && setResult({ load, attempt, error }),
    );
    return () => {
      current = false;
    };
  }, [load, attempt]);
  const fresh = result?.load === load && result.attempt === attempt ? result : undefined;
  return { value: fresh?.value, error: fresh?.error, retry: () => setAttempt(attempt + 1) };
}
