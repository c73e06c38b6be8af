import type { ReactElement } from 'react';

import { kindMoves } from '@/domain/comparison';
import { shownKinds, sideOf, type Kind, type Side } from '@/domain/kind';
import type { SnapshotLine } from '@/domain/snapshot';
import { kindTotalsOf, sharesOf } from '@/domain/totals';

import { Amount } from './Amount';
import { useFormat } from './Format';
import { KindColumns, type KindCell } from './KindColumns';
import { KindMoves } from './KindMoves';
import { KIND_LOOKS } from './kinds';
import { useTranslate } from './Translation';
import { Card, SPREAD } from './ui/Card';
import { useIsShortScreen, usePalette, useTextScale } from './ui/Display';
import { View } from './ui/host';
import { Icon } from './ui/Icon';
import { ChevronRight } from './ui/icons';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const FLATTEST_BAR = 4;

interface BreakdownProps {
  side: Side;
  lines: readonly SnapshotLine[];
  /** What changes are measured from, if there is anything. */
  linesBefore?: readonly SnapshotLine[];
  /** Names the time that the changes cover. */
  period?: string;
  /** With it, a kind is a button, and an empty one offers to add an account. */
  onPress?(kind: Kind, isEmpty: boolean): void;
  /** With it, the heading is a button. */
  onOpen?(): void;
  testIDPrefix: string;
}

/** One side's kinds on one day, each with its share, its total and its change. */
export function Breakdown({
  side,
  lines,
  linesBefore,
  period,
  onPress,
  onOpen,
  testIDPrefix,
}: BreakdownProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const palette = usePalette();
  const scale = useTextScale();
  const tallestBar = useIsShortScreen() ? 20 : 44;
  const [now, before] = [kindTotalsOf(lines), kindTotalsOf(linesBefore ?? lines)];
  const kinds = shownKinds(side, (kind) => kind in now || Boolean(before[kind]));
  const percents = sharesOf(side, now);
  const largest = Math.max(...Object.values(percents));
  const changeOf = (kind: Kind): bigint => (now[kind] ?? 0n) - (before[kind] ?? 0n);
  const offersAdd = (kind: Kind): boolean => onPress !== undefined && !(kind in now) && !before[kind];

  function cellOf(kind: Kind): KindCell {
    const [total, percent = 0, change] = [now[kind], percents[kind], changeOf(kind)];
    const share = format.share(percent, total ?? 0n);
    const spoken = [t(`kinds.${kind}`), format.money(total ?? 0n), t(`breakdown.shareOf.${side}`, { share })];
    if (change !== 0n) spoken.push(t('breakdown.change', { change: format.signed(change) }));
    const height = Math.max(FLATTEST_BAR, (percent / (largest || 1)) * tallestBar);
    return {
      kind,
      spoken: offersAdd(kind) ? t('breakdown.addKind', { kind: t(`kinds.${kind}`) }) : spoken.join(', '),
      remark: total === undefined ? undefined : share,
      top: (
        <View
          className="items-center justify-end gap-1"
          style={{ height: (largest > 0 ? tallestBar : 8) + 20 * scale }}
        >
          {total !== undefined && (
            <Text variant="caption" className="font-dm-bold text-ink">
              {share}
            </Text>
          )}
          <View
            className="w-9 rounded-t-md"
            style={{ height, backgroundColor: palette[total ? KIND_LOOKS[kind].hue : 'line'] }}
          />
        </View>
      ),
      figures: ({ variant, room }) => (
        <>
          {offersAdd(kind) ? (
            <Text variant={variant} className="text-accent">
              {t('breakdown.add')}
            </Text>
          ) : (
            <Amount value={total ?? 0n} variant={variant} compact room={room} />
          )}
          {change !== 0n && <Amount value={change} changeOf={side} variant="caption" compact room={room} />}
        </>
      ),
    };
  }

  const heading = (
    <>
      <View className="flex-row items-center gap-0.5">
        <Text variant="heading" level={2}>
          {t(`breakdown.${side}`)}
        </Text>
        {onOpen && <Icon glyph={ChevronRight} color="accent" strokeWidth={2.6} />}
      </View>
      {period && kinds.some(changeOf) && (
        <Text variant="caption" className="shrink">
          {period}
        </Text>
      )}
    </>
  );
  const headingBox = `${SPREAD} min-h-11 content-center px-3`;
  return (
    <Card className="rounded-3xl px-1.5 pb-3 pt-1">
      {onOpen ? (
        <Touchable onPress={onOpen} className={headingBox} testID="open-mix">
          {heading}
        </Touchable>
      ) : (
        <View className={headingBox}>{heading}</View>
      )}
      <KindColumns
        cells={kinds.map(cellOf)}
        onPress={onPress && ((kind) => onPress(kind, offersAdd(kind)))}
        testIDPrefix={testIDPrefix}
      />
      <KindMoves
        moves={kindMoves(linesBefore ?? [], lines).filter(({ from, to }) =>
          [from, to].map(sideOf).includes(side),
        )}
        className="px-3 pt-2"
      />
    </Card>
  );
}
