import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { usePalette } from '@/components/ui/Display';
import { useTapGuard } from '@/components/ui/Shield';
import { useTracker } from '@/hooks/useTracker';

import type { Routes, TabRoutes } from './routes';
import { StackScene, TabScene } from './Scene';
import { TabBar } from './TabBar';
import { useReminderTap } from './useReminderTap';
import { AccountEditorScreen } from '../accounts/AccountEditorScreen';
import { ArchiveScreen } from '../accounts/ArchiveScreen';
import { KindScreen } from '../accounts/KindScreen';
import { ChartsScreen } from '../charts/ChartsScreen';
import { CompareScreen } from '../compare/CompareScreen';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { GoalScreen } from '../goal/GoalScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { SnapshotDetailScreen } from '../history/SnapshotDetailScreen';
import { SnapshotEditorScreen } from '../history/SnapshotEditorScreen';
import { ImportScreen } from '../import/ImportScreen';
import { MixScreen } from '../mix/MixScreen';
import { TargetMixScreen } from '../mix/TargetMixScreen';
import { LegalScreen } from '../paywall/LegalScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { CurrencyScreen } from '../settings/CurrencyScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { AddSeveralScreen } from '../several/AddSeveralScreen';
import { CorrectSnapshotScreen, SnapshotConfirmScreen } from '../snapshot/SnapshotConfirmScreen';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

// Sheets are ordinary screens that rise. A native modal would hide the snackbar and block the confirmation.
const SHEET = { animation: 'slide_from_bottom' } as const;

// With `getComponent`, a screen's code runs when it is first opened.
function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Charts" getComponent={() => ChartsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const { store } = useTracker();
  const guard = useTapGuard();
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);
  useReminderTap(isReady ? navigation : null);
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  // Rows move when an account is added, archived, brought back or reordered.
  useEffect(
    () =>
      store.subscribe((state, before) => void (state.accounts !== before.accounts && guard.raise('whole'))),
    [store, guard],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation: screen }) => (
          <StackScene onBack={() => screen.goBack()}>{children}</StackScene>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="AccountEditor" getComponent={() => AccountEditorScreen} />
        <Stack.Screen name="AddSeveral" getComponent={() => AddSeveralScreen} />
        <Stack.Screen name="Kind" getComponent={() => KindScreen} />
        <Stack.Screen name="Goal" getComponent={() => GoalScreen} />
        <Stack.Screen name="Mix" getComponent={() => MixScreen} />
        <Stack.Screen name="TargetMix" getComponent={() => TargetMixScreen} />
        <Stack.Screen name="Archive" getComponent={() => ArchiveScreen} />
        <Stack.Screen name="SnapshotConfirm" getComponent={() => SnapshotConfirmScreen} options={SHEET} />
        <Stack.Screen name="CorrectSnapshot" getComponent={() => CorrectSnapshotScreen} options={SHEET} />
        <Stack.Screen name="SnapshotDetail" getComponent={() => SnapshotDetailScreen} />
        <Stack.Screen name="SnapshotEditor" getComponent={() => SnapshotEditorScreen} />
        <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
        <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
        <Stack.Screen name="Currency" getComponent={() => CurrencyScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} options={SHEET} />
        <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
