import type { ReactElement } from 'react';

import { CurrencyList } from '@/components/CurrencyList';
import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { useConfirm } from '@/components/ui/Confirm';
import { View } from '@/components/ui/host';
import { Coins, Info } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useActions } from '@/hooks/useTracker';

import { useReport } from '../feedback';
import { useClose, type ScreenProps } from '../navigation/routes';

const EXAMPLE = 100_000n;

export function CurrencyScreen({ navigation }: ScreenProps<'Currency'>): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const format = useFormat().revealed();
  const confirm = useConfirm();
  const report = useReport();
  const close = useClose();
  const [choose] = useSingleFlight(async (code: string) => {
    if (code === format.currency) return;
    const body = t('currency.confirmBody', {
      before: format.money(EXAMPLE),
      after: format.inCurrency(code).money(EXAMPLE),
    });
    if (
      !(await confirm({
        title: t('currency.confirmTitle', { code }),
        body,
        yes: t('currency.confirmYes'),
        glyph: Coins,
      }))
    )
      return;
    if (report(await actions.setCurrency(code))) close();
  });
  return (
    <Page title={t('currency.title')} onBack={navigation.goBack}>
      <View className="w-full max-w-page self-center px-4 pb-3">
        <Notice glyph={Info} tone="caution" body={t('currency.warning')} />
      </View>
      <CurrencyList value={format.currency} onChange={choose} />
    </Page>
  );
}
