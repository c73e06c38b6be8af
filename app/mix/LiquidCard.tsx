import { useState, type ReactElement } from 'react';

import { Amount, AmountSentence, toneOf } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KindTile } from '@/components/kinds';
import { ROW_CARD, RowBody, SectionLabel } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Icon } from '@/components/ui/Icon';
import { ChevronRight } from '@/components/ui/icons';
import { Sheet, SheetHeader, SheetList } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Day } from '@/domain/day';
import { groupByKind, worthOf } from '@/domain/kind';
import { isLiquid, liquidWorthOf } from '@/domain/liquid';
import type { SnapshotLine } from '@/domain/snapshot';
import { useAppState, usePosition } from '@/hooks/useTracker';

import { NewlyListedNote } from '../accounts/NewlyListedNote';
import { useNavigator } from '../navigation/routes';

function WhichCount({ onOpen, onClose }: { onOpen(accountId: string): void; onClose(): void }): ReactElement {
  const t = useTranslate();
  const overrides = useAppState((state) => state.settings.liquidOverrides);
  const lines = groupByKind(usePosition().lines).flatMap((group) => group.items);
  const items = [true, false].flatMap((counts) => {
    const some = lines.filter((line) => isLiquid(line, overrides) === counts);
    return some.length > 0 ? [t(counts ? 'mix.counted' : 'mix.notCounted'), ...some] : [];
  });
  return (
    <Sheet tall label={t('mix.liquid')} onClose={onClose}>
      <SheetHeader title={t('mix.liquid')} onClose={onClose} />
      <SheetList
        data={items}
        getItemType={(item) => typeof item}
        ListHeaderComponent={<Text>{t('mix.liquidHint')}</Text>}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel>{item}</SectionLabel>
          ) : (
            <Touchable
              onPress={() => onOpen(item.accountId)}
              className="flex-row items-center gap-3 py-1.5"
              testID="liquid-account"
            >
              <KindTile kind={item.kind} size={32} />
              <RowBody title={item.accountName}>
                <Amount value={worthOf(item)} variant="control" />
              </RowBody>
            </Touchable>
          )
        }
      />
    </Sheet>
  );
}

/** Liquid net worth now, and its change since the period began. A tap shows which accounts count. */
export function LiquidCard({
  since,
  linesThen,
}: {
  since: Day;
  linesThen?: readonly SnapshotLine[];
}): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const navigator = useNavigator();
  const { lines } = usePosition();
  const overrides = useAppState((state) => state.settings.liquidOverrides);
  const [isOpen, setOpen] = useState(false);
  const worth = liquidWorthOf(lines, overrides);
  const change = linesThen && worth - liquidWorthOf(linesThen, overrides);
  const liquid = lines.filter((line) => isLiquid(line, overrides)).length;
  function edit(accountId: string): void {
    setOpen(false);
    navigator.navigate('AccountEditor', { accountId });
  }
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        className={`${ROW_CARD} gap-1 rounded-3xl pr-2`}
        testID="liquid-worth"
      >
        <RowBody title={t('mix.liquid')} subtitle={t('mix.liquidCount', { liquid, count: lines.length })}>
          <Amount value={worth} />
          {change !== undefined && (
            <AmountSentence variant="caption" className={`text-right ${toneOf(change)}`}>
              {t('dashboard.since', { change: format.signed(change), date: format.day(since) })}
            </AmountSentence>
          )}
          {linesThen && <NewlyListedNote from={since} figureOf={(some) => liquidWorthOf(some, overrides)} />}
        </RowBody>
        <Icon glyph={ChevronRight} color="muted" />
      </Touchable>
      {isOpen && <WhichCount onOpen={edit} onClose={() => setOpen(false)} />}
    </>
  );
}
