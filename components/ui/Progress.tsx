import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';

import type { OnProgress } from '@/utils/chunks';

import { Bar } from './Bar';
import { Card } from './Card';
import { View } from './host';
import { Cover, Layer } from './Layers';
import { useTapGuard } from './Shield';
import { FocusedTitle } from './Text';

type WithProgress = <Result>(
  label: string,
  job: (onProgress: OnProgress) => Promise<Result>,
) => Promise<Result>;
const ProgressContext = createContext<WithProgress>((_label, job) => job(() => undefined));

export const useProgress = (): WithProgress => use(ProgressContext);

/** A job that ends sooner than this shows nothing. */
const QUIET_MS = 150;

/** Covers the app with a progress bar while a long job runs, so that nothing is edited under it. */
export function ProgressProvider({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState<{ label: string; percent: number } | null>(null);
  const guard = useTapGuard();
  const withProgress = useCallback<WithProgress>(
    async (label, job) => {
      // A job starts with its first report: the file picker before it may be dismissed without a word.
      let running: { timer: ReturnType<typeof setTimeout>; release(): void } | undefined;
      let [percent, isQuiet] = [0, true];
      const show = (): void => {
        isQuiet = false;
        setShown({ label, percent });
      };
      try {
        return await job((fraction) => {
          running ??= { timer: setTimeout(show, QUIET_MS), release: guard.hold() };
          percent = Math.round(fraction * 100);
          if (!isQuiet) show();
        });
      } finally {
        clearTimeout(running?.timer);
        setShown(null);
        // What follows a job, such as a question about its file, is then up before anything else can open.
        guard.raise('whole');
        running?.release();
      }
    },
    [guard],
  );
  return (
    <ProgressContext value={withProgress}>
      {children}
      {shown && (
        <Layer>
          {/* A job cannot be left half done, so Back does nothing. */}
          <Cover label={shown.label} onBack={() => undefined}>
            <View className="flex-1 items-center justify-center bg-black/45 px-8">
              <Card className="w-full max-w-[360px] gap-3 p-6">
                <FocusedTitle variant="strong">{shown.label}</FocusedTitle>
                <View
                  accessible
                  role="progressbar"
                  aria-label={shown.label}
                  aria-valuemin={0}
                  aria-valuemax={100}
                  aria-valuenow={shown.percent}
                >
                  <Bar percent={shown.percent} />
                </View>
              </Card>
            </View>
          </Cover>
        </Layer>
      )}
    </ProgressContext>
  );
}
