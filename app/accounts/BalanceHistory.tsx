import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { LockedHistory } from '@/components/Locked';
import { FigureLine, SectionLabel } from '@/components/Row';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pending } from '@/components/ui/EmptyState';
import { pairOf } from '@/domain/comparison';
import type { Day } from '@/domain/day';
import type { Holding, Kind } from '@/domain/kind';
import { useActions, useLockedCount, useVisibleSnapshots } from '@/hooks/useApp';
import { useLoaded } from '@/hooks/useLoaded';

import { useNavigator } from '../navigation/routes';

type Point = Holding & { date: Day };

const FIRST_PAGE = 12;
const PAGE = 60;

function Line({ point, before }: { point: Point; before?: Point }): ReactElement {
  const { a, b, side } = pairOf(before, point);
  return (
    <FigureLine label={useFormat().day(point.date)} testID="balance-at-snapshot">
      <Amount value={point.balance} variant="control" />
      {before && <Amount value={b - a} changeOf={side} variant="caption" />}
    </FigureLine>
  );
}

/** A balance at each snapshot that the tier may see, newest first. */
function BalanceHistory({ title, load }: { title: string; load(): Promise<Point[]> }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const snapshots = useVisibleSnapshots();
  const lockedCount = useLockedCount();
  const loaded = useLoaded(useCallback(async () => (snapshots.length > 0 ? load() : []), [load, snapshots]));
  const [shown, setShown] = useState(FIRST_PAGE);
  const points = loaded.value;
  if (snapshots.length === 0 || (points?.length === 0 && lockedCount === 0)) return null;
  return (
    <View className="gap-1">
      <SectionLabel>{title}</SectionLabel>
      {!points && <Pending {...loaded} />}
      {points?.[0] && (
        <Card className="mb-2 py-2">
          {points.slice(0, shown).map((point, index) => (
            <Line key={point.date} point={point} before={points[index + 1]} />
          ))}
          {points.length > shown && (
            <Button small look="link" label={t('showOlder')} onPress={() => setShown(shown + PAGE)} />
          )}
        </Card>
      )}
      {lockedCount > 0 && (
        <LockedHistory count={lockedCount} onUnlock={() => navigator.navigate('Paywall')} />
      )}
    </View>
  );
}

export function AccountHistory({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const load = useCallback(() => actions.loadAccountHistory(accountId), [actions, accountId]);
  return <BalanceHistory title={t('account.history')} load={load} />;
}

export function KindHistory({ kind }: { kind: Kind }): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const load = useCallback(
    async () =>
      (await actions.loadKindHistory()).map(({ date, byKind }) => ({
        date,
        kind,
        balance: byKind[kind] ?? 0n,
      })),
    [actions, kind],
  );
  return <BalanceHistory title={t('kindScreen.history')} load={load} />;
}
