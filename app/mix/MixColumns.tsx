import { useMemo, type ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KindColumns, type KindCell } from '@/components/KindColumns';
import { KindMoves } from '@/components/KindMoves';
import { useTranslate } from '@/components/Translation';
import { Pending } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { kindMoves } from '@/domain/comparison';
import type { Day } from '@/domain/day';
import { shownKinds, sideOf, type Kind } from '@/domain/kind';
import type { SnapshotLine } from '@/domain/snapshot';
import { kindTotalsOf, sharesOf, totalsOf } from '@/domain/totals';
import { useFrozenWhile } from '@/hooks/useFrozenWhile';
import type { Loaded } from '@/hooks/useLoaded';
import { useLinesOn } from '@/hooks/useSnapshotLines';
import { usePosition } from '@/hooks/useTracker';

import { NewlyListedNote } from '../accounts/NewlyListedNote';
import { useNavigator } from '../navigation/routes';

interface MixColumnsProps {
  date: Day;
  /** The day that the period began, and its lines. */
  since: Day;
  start: Loaded<readonly SnapshotLine[]>;
}

/** Each kind on the chosen date. The figures change all at once, when that date's lines are there. */
export function MixColumns({ date, since, start }: MixColumnsProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const navigator = useNavigator();
  const liveDate = usePosition().date;
  const chosen = useLinesOn(date);
  const [linesBefore, lines] = [start.value, chosen.value];
  const read = useMemo(
    () => linesBefore && lines && { linesBefore, lines, since, date },
    [linesBefore, lines, since, date],
  );
  const shown = useFrozenWhile(read, !read && !start.error && !chosen.error);
  if (!shown) return <Pending {...(start.value ? chosen : start)} />;

  const [now, before] = [kindTotalsOf(shown.lines), kindTotalsOf(shown.linesBefore)];
  const percents = sharesOf('asset', now);
  const hasChanges = shown.since < shown.date;
  function cellOf(kind: Kind): KindCell {
    const total = now[kind] ?? 0n;
    const [share, change] = [format.share(percents[kind] ?? 0, total), total - (before[kind] ?? 0n)];
    const spoken = [t(`kinds.${kind}`), format.money(total), t('breakdown.shareOf.asset', { share })];
    if (hasChanges) spoken.push(t('breakdown.change', { change: format.signed(change) }));
    return {
      kind,
      spoken: spoken.join(', '),
      figures: ({ variant, room }) => (
        <>
          <Amount value={total} variant={variant} compact room={room} />
          <Text variant="caption">{share}</Text>
          {change !== 0n && <Amount value={change} changeOf="asset" variant="caption" compact room={room} />}
        </>
      ),
    };
  }

  return (
    <>
      <KindColumns
        cells={shownKinds('asset', (kind) => Boolean(now[kind] || before[kind])).map(cellOf)}
        onPress={(kind) => navigator.navigate('Kind', { kind })}
        testIDPrefix="mix-row"
      />
      {hasChanges && (
        <Text variant="caption" className="px-3 pt-2" testID="mix-since">
          {t('mix.changeSince', { date: format.day(shown.since) })}
        </Text>
      )}
      {hasChanges && (
        <NewlyListedNote
          from={shown.since}
          to={shown.date < liveDate ? shown.date : undefined}
          figureOf={(some) => totalsOf(some).totalAssets}
          className="px-3"
        />
      )}
      <KindMoves
        moves={kindMoves(shown.linesBefore, shown.lines).filter(({ from, to }) =>
          [from, to].map(sideOf).includes('asset'),
        )}
        className="px-3 pt-1"
      />
    </>
  );
}
