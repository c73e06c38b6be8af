import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';

import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { Lock } from '@/components/ui/icons';
import { Cover, Coverable } from '@/components/ui/Layers';
import { PageScroll } from '@/components/ui/Page';
import { useShield, useTapGuard } from '@/components/ui/Shield';
import { useActions, useAppState } from '@/hooks/useTracker';

function LockScreen(): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const answer = useAppState((state) => state.lockAnswer);
  const isTrouble = answer === 'unconfirmed' || answer === 'lockedOut';
  useShield(null, 'whole');
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Cover label={t('lock.locked')} onBack={BackHandler.exitApp}>
      <PageScroll centered>
        <EmptyState
          glyph={Lock}
          level={1}
          title={t('lock.locked')}
          body={t(isTrouble ? `lock.${answer}` : 'lock.how')}
        >
          <Button label={t('lock.unlock')} onPress={actions.unlock} testID="unlock-app" />
        </EmptyState>
      </PageScroll>
    </Cover>
  );
}

/** Lies over everything, sheets included. What is beneath stays as it was, so nothing typed is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const lock = useAppState((state) => state.lock);
  const guard = useTapGuard();
  const isOpen = lock === 'open';
  useEffect(() => (isOpen ? undefined : guard.hold()), [isOpen, guard]);
  return (
    <>
      <Coverable isCovered={lock === 'locked'}>{children}</Coverable>
      {!isOpen && (
        <View collapsable={false} className="bg-page" style={StyleSheet.absoluteFill} testID="lock-cover">
          {lock === 'locked' && <LockScreen />}
        </View>
      )}
    </>
  );
}

/** Says so when the lock has gone with the phone's passcode. */
export function useLockLiftedNotice(): void {
  const t = useTranslate();
  const confirm = useConfirm();
  const isLifted = useAppState((state) => state.lockAnswer === 'noPasscode');
  useEffect(() => {
    if (isLifted) void confirm({ title: t('lock.liftedTitle'), body: t('lock.liftedBody'), glyph: Lock });
  }, [isLifted, confirm, t]);
}
