import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pending } from '@/components/ui/EmptyState';
import { AboveKeyboard } from '@/components/ui/Page';
import { SheetHandle, SheetHeader } from '@/components/ui/Sheet';
import type { Day } from '@/domain/day';
import { correctionRows, liveRows } from '@/domain/snapshotForm';
import { useApp, useVisibleSnapshots } from '@/hooks/useApp';
import { useLoaded } from '@/hooks/useLoaded';

import { useNavigator, type Routes, type ScreenProps } from '../navigation/routes';
import { SnapshotForm } from './SnapshotForm';

function SheetFrame({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const navigator = useNavigator();
  return (
    <AboveKeyboard>
      <View className="flex-1 bg-backdrop" style={{ paddingTop: useSafeAreaInsets().top + 12 }}>
        <View className="flex-1 rounded-t-3xl bg-card">
          <SheetHandle />
          <SheetHeader title={title} onClose={navigator.goBack} />
          {children}
        </View>
      </View>
    </AboveKeyboard>
  );
}

/** Screens that may hold unsaved work when a reminder opens the sheet over them. */
const FORMS: (keyof Routes)[] = ['AccountEditor', 'CorrectSnapshot', 'SnapshotEditor', 'Import'];

export function SnapshotConfirmScreen({ navigation }: ScreenProps<'SnapshotConfirm'>): ReactElement {
  const { t } = useTranslation();
  const { store } = useApp();
  const [rows] = useState(() => liveRows(store.getState().accounts));
  function onSaved(date: Day): void {
    if (navigation.getState().routes.some((route) => FORMS.includes(route.name))) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'History', params: { saved: { date } } });
  }
  return (
    <SheetFrame title={t('confirm.newTitle')}>
      <SnapshotForm rows={rows} onSaved={onSaved} />
    </SheetFrame>
  );
}

/** The same sheet, on a saved snapshot's own lines, date and note. */
export function CorrectSnapshotScreen({ navigation, route }: ScreenProps<'CorrectSnapshot'>): ReactElement {
  const { t } = useTranslation();
  const { store, actions } = useApp();
  const { snapshotId } = route.params;
  const [snapshot] = useState(useVisibleSnapshots().find(({ id }) => id === snapshotId));
  const rows = useLoaded(
    useCallback(
      async () => correctionRows(await actions.loadLines(snapshotId), store.getState().accounts),
      [actions, store, snapshotId],
    ),
  );
  return (
    <SheetFrame title={t('confirm.correctTitle')}>
      {rows.value && snapshot ? (
        <SnapshotForm rows={rows.value} correcting={snapshot} onSaved={() => navigation.goBack()} />
      ) : (
        <Pending {...rows} />
      )}
    </SheetFrame>
  );
}
