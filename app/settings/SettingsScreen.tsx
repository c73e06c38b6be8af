import type { ReactElement } from 'react';

import { expo } from '@/app.json';
import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import {
  Archive,
  Bell,
  Coins,
  Download,
  FileSpreadsheet,
  FileText,
  FileUp,
  ShieldCheck,
  Target,
  Trash,
  Upload,
} from '@/components/ui/icons';
import { PageScroll, TabPage, TabTitle } from '@/components/ui/Page';
import { useNotify } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { findCurrency } from '@/domain/currency';
import { useTracker, useAppState, useTimeline } from '@/hooks/useTracker';
import { keptCopyOf } from '@/store/selectors';

import { GoBackRow } from './GoBackRow';
import { PlanCard } from './PlanCard';
import { Group, LockRow, Row } from './rows';
import { useErase } from '../files/useErase';
import { useExport } from '../files/useExport';
import { useRestoreBackup } from '../files/useRestoreBackup';
import { useGoalName } from '../goal/GoalCard';
import { useStartImport } from '../import/useStartImport';
import { useNavigator } from '../navigation/routes';
import { useReminderSummary } from '../reminders/useReminderSummary';

function DataGroup(): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const notify = useNotify();
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const keptCopy = useAppState(keptCopyOf);
  const visibleCount = useTimeline().visible.length;
  const { lockedCount } = useTimeline();
  const exportCsv = useExport('exportCsv');
  const lastBackup = lastBackupAt
    ? t('backup.last', { date: format.dayOfInstant(lastBackupAt) })
    : t('backup.never');
  return (
    <Group title={t('settings.data')}>
      <Row
        glyph={Download}
        hue="green"
        title={t('backup.make')}
        subtitle={lastBackup}
        onPress={useExport('exportBackup')}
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
        onPress={() => (visibleCount > 0 ? exportCsv() : notify({ text: t('csv.exportEmpty') }))}
        testID="export-csv"
      />
      {keptCopy && <GoBackRow copy={keptCopy} />}
      <Row glyph={Trash} hue="loss" title={t('erase.action')} onPress={useErase()} testID="erase-all" />
    </Group>
  );
}

export function SettingsScreen(): ReactElement {
  const t = useTranslate();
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
          {useTracker().platform.lock && <LockRow />}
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
