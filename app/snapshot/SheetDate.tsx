import { memo, type ReactElement, type ReactNode } from 'react';

import { useFormat } from '@/components/Format';
import { Pills } from '@/components/ui/Choice';
import { ErrorLine, Field } from '@/components/ui/Field';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/components/Words';
import { recentMonthEnd, snapshotDateError } from '@/domain/day';
import { EMPTY, LIVE, type SnapshotDraft } from '@/domain/draft';
import type { SheetRow } from '@/domain/sheetRows';
import { snapshotBefore } from '@/domain/snapshot';
import { isPast, reachesAccount, startsLater, type Occasion } from '@/domain/snapshotForm';
import { useAppState, useVisibleSnapshots } from '@/hooks/useTracker';
import { wouldBeLocked } from '@/store/selectors';

import { SnapshotDateField } from './SnapshotDateField';
import type { DraftKeeper } from './useDraft';

interface SheetDateProps {
  rows: readonly SheetRow[];
  occasion: Occasion;
  base: string;
  keeper: DraftKeeper;
}

/** Says whether amounts typed for this date will reach the Dashboard. */
function Reach({ rows, occasion }: SheetDateProps): ReactElement {
  const t = useWords();
  const format = useFormat();
  const live = rows.filter(({ account }) => account && !account.archived);
  const count = live.filter((row) => !reachesAccount(row, occasion)).length;
  const partly = count === 0 ? t('confirm.reachAll') : t('confirm.reachSome', { count });
  return (
    <Text variant="caption" testID="snapshot-reach">
      {!isPast(occasion) && `${format.day(occasion.date, 'short')} · `}
      {count === live.length ? t('confirm.reachNone') : partly}
      {isPast(occasion) && ` ${t('confirm.mayLeaveOut')}`}
    </Text>
  );
}

function Taken({ date }: { date: string }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const old = useAppState((state) => state.snapshots.find((snapshot) => snapshot.date === date));
  const isLocked = useAppState((state) => wouldBeLocked(state, date));
  if (!old) return null;
  const figures = { date: format.day(date), amount: format.money(old.netWorth) };
  return (
    <Text variant="caption" role="alert" className="font-dm-bold text-caution" testID="snapshot-date-taken">
      {t(isLocked ? 'confirm.dateTakenLocked' : 'confirm.dateTaken', figures)}
    </Text>
  );
}

/** Offered on a past date, where today's balances may be the wrong start. What has been typed stays. */
function StartFrom({ rows, occasion, base, keeper }: SheetDateProps): ReactNode {
  const t = useWords();
  const format = useFormat();
  const snapshots = useVisibleSnapshots();
  const before = snapshotBefore(snapshots, occasion.date);
  const isOld = occasion.date < occasion.today && occasion.date !== recentMonthEnd(occasion.today);
  if (base === LIVE && !isOld && !rows.some((row) => startsLater(row, occasion))) return null;
  const earlier = snapshots
    .filter((snapshot) => snapshot === before || snapshot.id === base)
    .map(({ id, date }) => ({
      value: id,
      label: format.day(date),
      name: t('confirm.startEarlier', { date: format.day(date) }),
      testID: 'start-earlier',
    }));
  return (
    <Field label={t('confirm.startFrom')}>
      <Pills
        label={t('confirm.startFrom')}
        options={[
          { value: LIVE, label: t('confirm.startLive'), testID: 'start-live' },
          ...earlier,
          { value: EMPTY, label: t('confirm.startEmpty'), testID: 'start-empty' },
        ]}
        value={base}
        onChange={(chosen) => choose(keeper, { base: chosen })}
      />
    </Field>
  );
}

function choose(keeper: DraftKeeper, choice: Partial<SnapshotDraft>): void {
  keeper.edit((draft) => ({ ...draft, ...choice }));
  void keeper.flush();
}

/** The date, and all that follows from it. Changing it never changes an amount. */
export const SheetDate = memo(function SheetDate(props: SheetDateProps): ReactElement {
  const t = useWords();
  const format = useFormat();
  const { date, today, correction } = props.occasion;
  const onChange = (chosen: string): void => choose(props.keeper, { date: chosen });
  if (correction) {
    return (
      <View className="gap-1.5">
        <SnapshotDateField value={date} disabled onChange={onChange} />
        <Reach {...props} />
      </View>
    );
  }
  const monthEnd = recentMonthEnd(today);
  const options = [
    { value: today, label: t('confirm.today'), testID: 'date-today' },
    ...(monthEnd
      ? [{ value: monthEnd, label: format.day(monthEnd, 'short'), testID: 'date-month-end' }]
      : []),
  ];
  const error = snapshotDateError(date, today);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Pills label={t('fields.date')} options={options} value={date} onChange={onChange} />
        <SnapshotDateField
          value={date}
          pill={options.some(({ value }) => value === date) ? 'idle' : 'chosen'}
          onChange={onChange}
        />
      </View>
      <ErrorLine message={error && t(`dateErrors.${error}`)} testID="snapshot-date-error" />
      <Taken date={date} />
      {!error && <Reach {...props} />}
      {!error && <StartFrom {...props} />}
    </View>
  );
});
