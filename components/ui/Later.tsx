import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * False until the component's first frame with its content is on screen. What it then adds is drawn without holding
 * up a tap.
 */
export function useHasShown(hasContent = true): boolean {
  const [hasShown, setShown] = useState(false);
  useEffect(() => {
    if (!hasContent) return;
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(
      () => (timer = setTimeout(() => startTransition(() => setShown(true)))),
    );
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [hasContent]);
  return hasShown;
}

/** For what lies below the fold. */
export const Later = ({ children }: { children: ReactNode }): ReactNode => useHasShown() && children;
