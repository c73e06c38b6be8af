import { useCalendars, useLocales } from 'expo-localization';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FormatProvider } from '@/components/Format';
import { TranslationProvider } from '@/components/Translation';
import { ConfirmProvider } from '@/components/ui/Confirm';
import { DisplayProvider } from '@/components/ui/Display';
import { LayersProvider } from '@/components/ui/Layers';
import { ProgressProvider } from '@/components/ui/Progress';
import { ShieldProvider } from '@/components/ui/Shield';
import { SnackbarProvider } from '@/components/ui/Snackbar';
import { useFrozenWhile } from '@/hooks/useFrozenWhile';
import { useLifecycle } from '@/hooks/useLifecycle';
import { TrackerContext, useActions, useAppState } from '@/hooks/useTracker';
import type { App } from '@/store/createApp';
import { describeLocale } from '@/utils/deviceLocale';

import { CrashBoundary } from './CrashBoundary';
import { DamageScreen } from './DamageScreen';
import { LockGate, useLockLiftedNotice } from './LockGate';
import { OpenFailureScreen } from './OpenFailureScreen';
import { Navigator } from '../navigation/Navigator';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';

/** By then the first screen has read what it needs. */
const INTEGRITY_CHECK_DELAY_MS = 1000;

function Opened(): ReactNode {
  useLifecycle();
  useLockLiftedNotice();
  const isOnboarded = useAppState((state) => state.settings.onboarded);
  const isUnlocked = useAppState((state) => state.lock === 'open');
  const hasBeenUnlocked = useFrozenWhile(isUnlocked, !isUnlocked);
  if (!hasBeenUnlocked) return null;
  return isOnboarded ? <Navigator /> : <OnboardingScreen />;
}

/** Nothing shows until the database has answered, so a net worth of zero is never a guess. */
function Gate(): ReactNode {
  const status = useAppState((state) => state.status);
  const salvage = useAppState((state) => state.salvage);
  const { checkIntegrity } = useActions();
  const isWaiting = status === 'opening';
  useEffect(() => void (isWaiting || hideSplash()), [isWaiting]);
  useEffect(() => {
    const timer = status === 'ready' ? setTimeout(checkIntegrity, INTEGRITY_CHECK_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [status, checkIntegrity]);
  if (isWaiting) return null;
  if (status === 'damaged') return salvage && <DamageScreen salvage={salvage} />;
  if (status !== 'ready') return <OpenFailureScreen reason={status} />;
  return (
    <CrashBoundary>
      <Opened />
    </CrashBoundary>
  );
}

function Surfaces({ children }: { children: ReactNode }): ReactElement {
  const [locale] = useLocales();
  const [calendar] = useCalendars();
  const zone = useAppState((state) => state.zone);
  const deviceLocale = useMemo(() => describeLocale(locale, calendar, zone), [locale, calendar, zone]);
  const currency = useAppState((state) => state.settings.baseCurrency);
  const isHidden = useAppState((state) => state.settings.amountsHidden);
  return (
    <FormatProvider locale={deviceLocale} currency={currency} isHidden={isHidden}>
      <ShieldProvider>
        <LockGate>
          <LayersProvider>
            <ProgressProvider>
              <SnackbarProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
              </SnackbarProvider>
            </ProgressProvider>
          </LayersProvider>
        </LockGate>
      </ShieldProvider>
    </FormatProvider>
  );
}

export function Root({ app, fonts }: { app: App; fonts: Promise<unknown> }): ReactNode {
  const [hasFonts, setHasFonts] = useState(false);
  useEffect(() => void fonts.then(() => setHasFonts(true)), [fonts]);
  if (!hasFonts) return null;
  return (
    <TrackerContext value={app}>
      <TranslationProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <DisplayProvider>
              <Surfaces>
                <Gate />
              </Surfaces>
            </DisplayProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </TranslationProvider>
    </TrackerContext>
  );
}
