import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { View } from './ui/host';
import { TriangleAlert } from './ui/icons';
import { useWords } from './Words';

function Crash({ resetErrorBoundary, onBack }: FallbackProps & { onBack?(): void }): ReactElement {
  const t = useWords();
  return (
    <View className="flex-1 justify-center bg-page px-4">
      <EmptyState glyph={TriangleAlert} hue="loss" level={1} title={t('crash.title')} body={t('crash.body')}>
        <Button label={t('retry')} onPress={resetErrorBoundary} />
        {onBack && <Button label={t('back')} look="secondary" onPress={onBack} />}
      </EmptyState>
    </View>
  );
}

/** Keeps a crash inside its screen, which offers a retry instead of going blank. */
export function CrashBoundary({ children, onBack }: { children: ReactNode; onBack?(): void }): ReactElement {
  return (
    <ErrorBoundary fallbackRender={(props) => <Crash {...props} onBack={onBack} />}>{children}</ErrorBoundary>
  );
}
