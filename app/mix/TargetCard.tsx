import { memo, type ReactElement } from 'react';

import { AmountSentence } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KIND_LOOKS } from '@/components/kinds';
import { useTranslate } from '@/components/Translation';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Card, Spread } from '@/components/ui/Card';
import { View } from '@/components/ui/host';
import { Target } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { abs } from '@/domain/money';
import { driftOf, type Drift } from '@/domain/targetMix';
import { useAppState, usePosition } from '@/hooks/useTracker';

import { useNavigator } from '../navigation/routes';

function DriftRow({ kind, total, share, aim, over }: Drift): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  return (
    <View accessible className="gap-1.5 pb-2" testID={`mix-drift-${kind}`}>
      <Spread>
        <Text variant="item" className="shrink">
          {`${t(`kinds.${kind}`)} `}
          <Text variant="caption">{t('mix.shareAndAim', { share: format.share(share, total), aim })}</Text>
        </Text>
        <AmountSentence variant="caption" className="font-dm-bold text-ink">
          {over === 0n
            ? t('mix.onTarget')
            : t(over > 0n ? 'mix.over' : 'mix.under', { amount: format.amount(abs(over)) })}
        </AmountSentence>
      </Spread>
      <View className="justify-center">
        <Bar percent={share} color={KIND_LOOKS[kind].hue} />
        <View className="absolute -ml-px h-4 w-0.5 bg-ink" style={{ left: `${aim}%` }} />
      </View>
    </View>
  );
}

/** How far each kind is from its aim or, without a target, one small link. It gives no advice. */
export const TargetCard = memo(function TargetCard(): ReactElement {
  const t = useTranslate();
  const { currency } = useFormat();
  const navigator = useNavigator();
  const mix = useAppState((state) => state.settings.targetMix);
  const { byKind } = usePosition();
  const link = {
    small: true,
    look: 'link',
    onPress: () => navigator.navigate('TargetMix'),
    testID: 'mix-target',
  } as const;
  if (!mix) return <Button {...link} glyph={Target} label={t('mix.setTarget')} className="self-center" />;
  return (
    <Card className="gap-1 rounded-3xl pt-2">
      <Spread>
        <Text variant="heading" level={2}>
          {t('mix.target')}
        </Text>
        <Button {...link} label={t('mix.edit')} aria-label={t('mix.editTarget')} className="-mr-2" />
      </Spread>
      {driftOf(mix, byKind, currency).map((drift) => (
        <DriftRow key={drift.kind} {...drift} />
      ))}
    </Card>
  );
});
