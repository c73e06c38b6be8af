import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { TriangleAlert } from '@/components/ui/icons';
import { useTracker } from '@/hooks/useTracker';

function Crash({ resetErrorBoundary, onBack }: FallbackProps & { onBack?(): void }): ReactElement {
  const t = useTranslate();
  return (
    <View className="flex-1 justify-center bg-page px-4">
      <EmptyState glyph={TriangleAlert} hue="loss" level={1} title={t('crash.title')} body={t('crash.body')}>
        <Button label={t('retry')} onPress={resetErrorBoundary} />
        {onBack && <Button label={t('back')} look="secondary" onPress={onBack} />}
      </EmptyState>
    </View>
  );
}

/** Keeps a crash inside its screen, which offers a retry instead of going blank. Damaged data may be its cause. */
export function CrashBoundary({ children, onBack }: { children: ReactNode; onBack?(): void }): ReactElement {
  const { store, actions } = useTracker();
  const onError = (): void => void (store.getState().settings.onboarded && actions.lookForDamage());
  return (
    <ErrorBoundary onError={onError} fallbackRender={(props) => <Crash {...props} onBack={onBack} />}>
      {children}
    </ErrorBoundary>
  );
}
