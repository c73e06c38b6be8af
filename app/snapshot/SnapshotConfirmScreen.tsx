import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '@/components/Translation';
import { View } from '@/components/ui/host';
import { AboveKeyboard } from '@/components/ui/Page';
import { SheetHandle, SheetHeader } from '@/components/ui/Sheet';
import type { Day } from '@/domain/day';
import { NEW_SNAPSHOT } from '@/domain/draft';

import { SnapshotSheet } from './SnapshotSheet';
import { useNavigator, type Routes, type ScreenProps } from '../navigation/routes';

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
const FORMS: (keyof Routes)[] = [
  'AccountEditor',
  'CorrectSnapshot',
  'SnapshotEditor',
  'Goal',
  'TargetMix',
  'Import',
];

export function SnapshotConfirmScreen({ navigation, route }: ScreenProps<'SnapshotConfirm'>): ReactElement {
  const t = useTranslate();
  function onSaved(date: Day): void {
    if (navigation.getState().routes.some((route) => FORMS.includes(route.name))) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'History', params: { saved: { date } } });
  }
  return (
    <SheetFrame title={t('confirm.newTitle')}>
      <SnapshotSheet draftKey={NEW_SNAPSHOT} firstDate={route.params?.date} onSaved={onSaved} />
    </SheetFrame>
  );
}

/** The same sheet, on a saved snapshot's own lines, date and note. */
export function CorrectSnapshotScreen({ route }: ScreenProps<'CorrectSnapshot'>): ReactElement {
  const t = useTranslate();
  return (
    <SheetFrame title={t('confirm.correctTitle')}>
      <SnapshotSheet draftKey={route.params.snapshotId} />
    </SheetFrame>
  );
}
