import { StackActions, useNavigation, useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Day } from '@/domain/day';
import type { Kind } from '@/domain/kind';
import type { ReminderSchedule } from '@/domain/settings';

export type TabRoutes = {
  Dashboard: undefined;
  /** Given the date of a snapshot just saved, scrolls to it. */
  History: { saved: { date: Day } } | undefined;
  Charts: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `date` is the day that a new account's balance is for, if that is not today. */
  AccountEditor: { accountId?: string; kind?: Kind; date?: Day } | undefined;
  AddSeveral: undefined;
  Kind: { kind: Kind };
  Archive: undefined;
  Goal: undefined;
  Mix: undefined;
  TargetMix: undefined;
  /** Opens on `date` in place of today. */
  SnapshotConfirm: { date: Day } | undefined;
  CorrectSnapshot: { snapshotId: string };
  SnapshotDetail: { snapshotId: string };
  /** Proposes `date` in place of the snapshot's own. */
  SnapshotEditor: { snapshotId: string; date?: Day };
  /** Without `earlierId`, the snapshot is compared with its neighbour. */
  Compare: { snapshotId: string; earlierId?: string } | undefined;
  /** Given a schedule, switches reminders on with it. */
  Reminders: { switchOn: Partial<ReminderSchedule> } | undefined;
  Currency: undefined;
  /** The store holds the file. Its number tells one from the next. */
  Import: { pick: number };
  Paywall: { accountLimit: true } | undefined;
  Legal: { page: 'privacy' | 'terms' };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useNavigator = (): NativeStackNavigationProp<Routes> => useNavigation();

/** Closes this screen. `goBack` would close whichever is on top by then. */
export function useClose(): () => void {
  const navigator = useNavigator();
  const source = useRoute().key;
  return () => navigator.dispatch({ ...StackActions.pop(), source, target: navigator.getState().key });
}
