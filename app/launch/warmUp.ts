// Metro runs a module when it is first named. Naming the slowest while nothing else happens spares a wait later.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { scaleUtc } from 'd3-scale';
import { useFormik } from 'formik';

import { cn } from '@/utils/cn';
import { i18n } from '@/utils/i18n';

import { AccountEditorScreen } from '../accounts/AccountEditorScreen';
import { KindScreen } from '../accounts/KindScreen';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { SnapshotSheet } from '../snapshot/SnapshotSheet';

/** One at a time, so that anything else can come between. Gives a way to stop. */
function inTurn(names: readonly (() => unknown)[], firstMs: number, betweenMs: number): () => void {
  const timers = names.map((name, index) => setTimeout(name, firstMs + index * betweenMs));
  return () => timers.forEach(clearTimeout);
}

/** While the database opens. */
export const warmUpDashboard = (): (() => void) =>
  inTurn(
    [
      () => NavigationContainer,
      () => createNativeStackNavigator,
      () => createBottomTabNavigator,
      () => DashboardScreen,
      () => cn('p-1'),
    ],
    0,
    0,
  );

/** Once the Dashboard shows. */
export const warmUpOtherScreens = (): (() => void) =>
  inTurn(
    [
      () => useFormik,
      () => scaleUtc,
      () => AccountEditorScreen,
      () => SnapshotSheet,
      () => KindScreen,
      // The first plural loads the language's rules, which would otherwise hold up a keystroke.
      () => i18n.t('confirm.toCheck', { count: 2 }),
    ],
    400,
    50,
  );
