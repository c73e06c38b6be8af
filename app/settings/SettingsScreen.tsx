import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/components/Format';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/Confirm';
import { Icon, IconTile } from '@/components/ui/Icon';
import {
  Archive,
  Bell,
  ChevronRight,
  Coins,
  Download,
  FileSpreadsheet,
  FileText,
  FileUp,
  ShieldCheck,
  Target,
  Trash,
  Upload,
  type Glyph,
} from '@/components/ui/icons';
import { PageScroll, TabPage, TabTitle } from '@/components/ui/Page';
import { useNotify } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Hue } from '@/constants/theme';
import { findCurrency } from '@/domain/currency';
import { dayOf } from '@/domain/day';
import { useApp, useAppState, useLockedCount, useVisibleSnapshots } from '@/hooks/useApp';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { expo } from '@/app.json';
import { cn } from '@/utils/cn';

import { useGoalName } from '../goal/GoalCard';
import { useStartImport } from '../import/useStartImport';
import { useNavigator } from '../navigation/routes';
import { useReminderSummary } from '../reminders/useReminderSummary';
import { PlanCard } from './PlanCard';
import { useRestoreBackup, useShareFile } from '../files/useBackup';

interface RowProps {
  glyph: Glyph;
  hue: Hue;
  title: string;
  subtitle?: string;
  testID: string;
  onPress(): void;
}

function Row({ glyph, hue, title, subtitle, testID, onPress }: RowProps): ReactElement {
  return (
    <Touchable onPress={onPress} className="min-h-16 flex-row items-center gap-4 px-4 py-3" testID={testID}>
      <IconTile glyph={glyph} hue={hue} />
      <View className="flex-1">
        <Text variant="item" className={cn(hue === 'loss' && 'text-loss')}>
          {title}
        </Text>
        {subtitle && <Text className="text-muted">{subtitle}</Text>}
      </View>
      <Icon glyph={ChevronRight} color="muted" />
    </Touchable>
  );
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card className="px-0 pb-1">
      <Text variant="label" level={2} className="px-4 pb-1 text-sm">
        {title}
      </Text>
      {children}
    </Card>
  );
}

function useErase(): () => Promise<void> {
  const { t } = useTranslation();
  const { store, actions } = useApp();
  const format = useFormat();
  const confirm = useConfirm();
  const notify = useNotify();
  const [erase] = useSingleFlight(async () => {
    const contents = format.contents(store.getState());
    const first = {
      title: t('erase.firstTitle'),
      body: t('erase.firstBody', { contents }),
      yes: t('erase.firstYes'),
      glyph: Trash,
      permanent: true,
    };
    const second = {
      ...first,
      title: t('erase.secondTitle'),
      body: t('erase.secondBody'),
      yes: t('erase.secondYes'),
    };
    if (!(await confirm(first)) || !(await confirm(second))) return;
    notify((await actions.eraseAll()) === 'saved' ? null : { text: t('saveFailed') });
  });
  return erase;
}

function DataGroup(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const notify = useNotify();
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const visibleCount = useVisibleSnapshots().length;
  const lockedCount = useLockedCount();
  const shareCsv = useShareFile('shareCsv');
  const lastBackup = lastBackupAt
    ? t('backup.last', { date: format.day(dayOf(new Date(lastBackupAt))) })
    : t('backup.never');
  return (
    <Group title={t('settings.data')}>
      <Row
        glyph={Download}
        hue="green"
        title={t('backup.make')}
        subtitle={lastBackup}
        onPress={useShareFile('shareBackup')}
        testID="make-backup"
      />
      <Row
        glyph={Upload}
        hue="blue"
        title={t('backup.restore')}
        onPress={useRestoreBackup()}
        testID="restore-backup"
      />
      <Row
        glyph={FileUp}
        hue="violet"
        title={t('csv.import')}
        subtitle={t('csv.importHint')}
        onPress={useStartImport()}
        testID="import-csv"
      />
      <Row
        glyph={FileSpreadsheet}
        hue="teal"
        title={t('csv.export')}
        subtitle={lockedCount > 0 ? t('csv.exportLimited', { limit: visibleCount }) : undefined}
        onPress={() => (visibleCount > 0 ? shareCsv() : notify({ text: t('csv.exportEmpty') }))}
        testID="export-csv"
      />
      <Row glyph={Trash} hue="loss" title={t('erase.action')} onPress={useErase()} testID="erase-all" />
    </Group>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigator();
  const { currency } = useFormat();
  const currencyName = [currency, findCurrency(currency)?.name].filter(Boolean).join(' · ');
  return (
    <TabPage>
      <PageScroll>
        <TabTitle>{t('tabs.Settings')}</TabTitle>
        <PlanCard />
        <Group title={t('settings.general')}>
          <Row
            glyph={Coins}
            hue="amber"
            title={t('currency.title')}
            subtitle={currencyName}
            onPress={() => navigate('Currency')}
            testID="settings-currency"
          />
          <Row
            glyph={Bell}
            hue="brick"
            title={t('reminders.title')}
            subtitle={useReminderSummary()}
            onPress={() => navigate('Reminders')}
            testID="settings-reminders"
          />
          <Row
            glyph={Target}
            hue="green"
            title={t('goal.title')}
            subtitle={useGoalName() ?? t('goal.none')}
            onPress={() => navigate('Goal')}
            testID="settings-goal"
          />
          <Row
            glyph={Archive}
            hue="slate"
            title={t('archive.title')}
            onPress={() => navigate('Archive')}
            testID="settings-archive"
          />
        </Group>
        <DataGroup />
        <Group title={t('settings.about')}>
          <Row
            glyph={ShieldCheck}
            hue="green"
            title={t('legal.privacy.title')}
            onPress={() => navigate('Legal', { page: 'privacy' })}
            testID="settings-privacy"
          />
          <Row
            glyph={FileText}
            hue="slate"
            title={t('legal.terms.title')}
            onPress={() => navigate('Legal', { page: 'terms' })}
            testID="settings-terms"
          />
        </Group>
        <Text variant="caption" className="text-center">
          {t('settings.version', { version: expo.version })}
        </Text>
      </PageScroll>
    </TabPage>
  );
}
