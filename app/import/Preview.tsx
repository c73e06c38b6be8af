import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { FigureLine, SectionLabel } from '@/components/Row';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Choice';
import { ErrorLine } from '@/components/ui/Field';
import { Footer, PageList } from '@/components/ui/Page';
import { useProgress } from '@/components/ui/Progress';
import { useNotify } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { netWorths, propose } from '@/services/csv/proposal';
import type { History } from '@/services/csv/readHistory';

import { useNavigator } from '../navigation/routes';
import { CandidateRow } from './CandidateRow';
import { Findings } from './Findings';

const FIRST_DATES = 6;
const MORE_DATES = 60;

/** All that an import would write, before any of it is. */
export function Preview({ history, children }: { history: History; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { store, actions } = useApp();
  const format = useFormat();
  const navigator = useNavigator();
  const notify = useNotify();
  const withProgress = useProgress();
  const [candidates, setCandidates] = useState(() => propose(history, store.getState().accounts));
  const [taken] = useState(() => new Set(store.getState().snapshots.map(({ date }) => date)));
  const [replace, setReplace] = useState(false);
  const [shownDates, setShownDates] = useState(FIRST_DATES);
  const [failed, setFailed] = useState(false);
  const totals = useMemo(() => netWorths(history.dates, candidates), [history, candidates]);
  const clashCount = history.dates.filter((date) => taken.has(date)).length;
  const count = history.dates.length - (replace ? 0 : clashCount);
  const snapshots = format.counted('snapshots', count);

  const [confirm, busy] = useSingleFlight(async () => {
    if (!navigator.isFocused()) return;
    const outcome = await withProgress(t('csv.importing'), (onProgress) =>
      actions.importHistory({ history, candidates, replace }, onProgress),
    );
    setFailed(outcome === 'failed');
    if (outcome === 'locked') navigator.navigate('Paywall', { accountLimit: true });
    if (outcome !== 'saved') return;
    notify({ text: count > 0 ? t('csv.imported', { snapshots }) : t('csv.nothingNew') });
    navigator.popTo('Tabs', { screen: 'History' });
  });

  const newestDates = history.dates
    .map((date, index) => ({ date, netWorth: totals[index] ?? 0n }))
    .slice(-shownDates)
    .reverse();
  const header = (
    <View className="gap-2">
      <Findings history={history} candidates={candidates} netWorths={totals} />
      {children}
      {clashCount > 0 && (
        <SwitchRow
          on={replace}
          onPress={() => setReplace(!replace)}
          className="rounded-2xl bg-card p-4"
          testID="import-replace"
        >
          <Text className="text-ink">{t('csv.replace', { count: clashCount })}</Text>
        </SwitchRow>
      )}
      <SectionLabel>{t('csv.dates')}</SectionLabel>
      <Card className="py-2">
        {newestDates.map(({ date, netWorth }) => (
          <FigureLine key={date} label={format.day(date)} testID="import-date">
            <Amount value={netWorth} variant="control" />
            {taken.has(date) && <Text variant="caption">{t(replace ? 'csv.replaced' : 'csv.kept')}</Text>}
          </FigureLine>
        ))}
        {shownDates < history.dates.length && (
          <Button
            small
            look="link"
            label={t('showOlder')}
            onPress={() => setShownDates(shownDates + MORE_DATES)}
          />
        )}
      </Card>
      <SectionLabel>{format.counted('accounts', candidates.length)}</SectionLabel>
    </View>
  );

  return (
    <>
      <PageList
        data={candidates}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <CandidateRow
            candidate={item}
            onChange={(changed) =>
              setCandidates((all) => all.map((each) => (each.track === changed.track ? changed : each)))
            }
          />
        )}
      />
      <Footer>
        <ErrorLine message={failed ? t('saveFailed') : null} />
        <Button
          label={count > 0 ? t('csv.confirm', { snapshots }) : t('csv.confirmNothing')}
          busy={busy}
          onPress={confirm}
          testID="import-confirm"
        />
      </Footer>
    </>
  );
}
