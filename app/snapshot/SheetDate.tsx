import { memo, useState, type ReactElement, type ReactNode } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Pills, type Option } from '@/components/ui/Choice';
import { ErrorLine, Field } from '@/components/ui/Field';
import { View } from '@/components/ui/host';
import { Alert, Text } from '@/components/ui/Text';
import { recentMonthEnd, snapshotDateError } from '@/domain/day';
import { withDate, type RowSource, type SnapshotDraft } from '@/domain/draft';
import { startsLater } from '@/domain/sheetEntries';
import type { SheetPlan } from '@/domain/sheetPlan';
import { snapshotOn } from '@/domain/timeline';
import { useAppState } from '@/hooks/useTracker';

import { ReachSentence } from './SheetReach';
import { SnapshotDateField } from './SnapshotDateField';
import { useDraft, type DraftKeeper } from './useDraft';
import type { SheetReader } from './useSheetFigures';

interface SheetDateProps {
  reader: SheetReader;
  sendsHeldBack: boolean;
}

function choose(keeper: DraftKeeper, change: (draft: SnapshotDraft) => SnapshotDraft): void {
  keeper.edit(change);
  void keeper.flush();
}

function Taken({ plan: { date, saved, source } }: { plan: SheetPlan }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  if (!useAppState((state) => snapshotOn(state.snapshots, date))) return null;
  const figures = { date: format.day(date), amount: saved ? format.money(saved.netWorth) : '' };
  const unlocked = source === 'saved' ? 'confirm.dateCorrected' : 'confirm.dateTaken';
  return (
    <Alert variant="caption" className="font-dm-bold text-caution" testID="snapshot-date-taken">
      {t(saved ? unlocked : 'confirm.dateTakenLocked', figures)}
    </Alert>
  );
}

function StartFrom({ reader: { plan, keeper } }: { reader: SheetReader }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const snapshots = (['earlier', 'saved'] as const).flatMap((value): Option<RowSource>[] => {
    const date = plan[value] && format.recentDay(plan[value].date, plan.today);
    return date
      ? [{ value, label: date, name: t('confirm.startEarlier', { date }), testID: `start-${value}` }]
      : [];
  });
  return (
    <Field label={t('confirm.startFrom')}>
      <Pills<RowSource>
        label={t('confirm.startFrom')}
        options={[
          { value: 'live', label: t('confirm.startLive'), testID: 'start-live' },
          ...snapshots,
          { value: 'empty', label: t('confirm.startEmpty'), testID: 'start-empty' },
        ]}
        value={plan.source}
        onChange={(source) => choose(keeper, (draft) => ({ ...draft, source }))}
      />
    </Field>
  );
}

/** What the rows start from and where their amounts go. On a past date, another start is offered. */
function Source(props: SheetDateProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { plan, keeper, read } = props.reader;
  const { date, today, source } = plan;
  // Midnight must not move the rows under someone who is typing.
  const [isPast] = useState(plan.isPast);
  const from = source === 'saved' || source === 'earlier' ? plan[source] : undefined;
  const isLateUpdate =
    source === 'live' &&
    !plan.saved &&
    date === recentMonthEnd(today) &&
    !read().entries.some(({ row }) => startsLater(row, plan));
  return (
    <>
      <View>
        <Text variant="caption" testID="snapshot-source">
          {!isPast && `${format.day(date, 'short')} · `}
          {from
            ? t(source === 'saved' ? 'confirm.correcting' : 'confirm.fromSnapshot', {
                date: format.day(from.date),
              })
            : t(source === 'live' ? 'confirm.fromLive' : 'confirm.fromEmpty')}
          {isPast && ` ${t('confirm.mayLeaveOut')}`}
        </Text>
        <ReachSentence {...props} />
      </View>
      {isPast && !isLateUpdate && !keeper.hasFixedDate && <StartFrom {...props} />}
    </>
  );
}

/** The date, and all that follows from it. */
export const SheetDate = memo(function SheetDate(props: SheetDateProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { plan, keeper } = props.reader;
  const { today } = plan;
  // The plan follows a moment later, once its lines are read.
  const date = useDraft(keeper, (draft) => draft.date) ?? plan.date;
  const onChange = (chosen: string): void => choose(keeper, (draft) => withDate(draft, chosen));
  if (keeper.hasFixedDate) {
    return (
      <View className="gap-1.5">
        <SnapshotDateField value={date} disabled onChange={onChange} />
        <Source {...props} />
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
      {!error && <Taken plan={plan} />}
      {!error && <Source key={plan.date} {...props} />}
    </View>
  );
});
