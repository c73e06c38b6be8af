import { getLocales } from 'expo-localization';
import { useEffect, useState, type ReactElement } from 'react';

import { CurrencyList } from '@/components/CurrencyList';
import { useTranslate } from '@/components/Translation';
import { Button, IconButton } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/Field';
import { View } from '@/components/ui/host';
import { IconTile } from '@/components/ui/Icon';
import { ArrowLeft, Camera, Pencil, ShieldCheck, TrendingUp } from '@/components/ui/icons';
import { AboveKeyboard, Footer, PageScroll, TabPage } from '@/components/ui/Page';
import { interceptBack } from '@/components/ui/platform';
import { useShield } from '@/components/ui/Shield';
import { Text } from '@/components/ui/Text';
import { findCurrency } from '@/domain/currency';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useActions } from '@/hooks/useTracker';
import type { Outcome } from '@/store/core';

import { failureText } from '../feedback';
import { regionCurrencies } from './regionCurrencies';
import { useRestoreBackup } from '../files/useRestoreBackup';

const deviceCurrency = (): string =>
  regionCurrencies(getLocales()[0]).find(findCurrency) ?? DEFAULT_SETTINGS.baseCurrency;

const POINTS = [
  ['manual', Pencil, 'violet'],
  ['snapshots', Camera, 'blue'],
  ['privacy', ShieldCheck, 'green'],
] as const;

function Welcome({ onNext }: { onNext(): void }): ReactElement {
  const t = useTranslate();
  const restore = useRestoreBackup();
  return (
    <>
      <PageScroll centered>
        <View className="items-center gap-3 pb-4 pt-16">
          <IconTile glyph={TrendingUp} hue="brick" size={112} />
          <Text variant="label" className="pt-3 text-accent">
            {t('onboarding.eyebrow')}
          </Text>
          <Text variant="display" level={1} className="text-center">
            {t('onboarding.title')}
          </Text>
        </View>
        {POINTS.map(([point, glyph, hue]) => (
          <View key={point} className="flex-row items-center gap-4 px-2 py-1">
            <IconTile glyph={glyph} hue={hue} />
            <Text className="flex-1 text-base">{t(`onboarding.${point}`)}</Text>
          </View>
        ))}
      </PageScroll>
      <Footer>
        <Button label={t('onboarding.next')} onPress={onNext} testID="onboarding-next" />
        <Button small look="link" label={t('backup.restore')} onPress={restore} testID="restore-backup" />
      </Footer>
    </>
  );
}

function ChooseCurrency({ onBack }: { onBack(): void }): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const [code, setCode] = useState(deviceCurrency);
  const [outcome, setOutcome] = useState<Outcome>();
  const [finish, busy] = useSingleFlight(async () => setOutcome(await actions.finishOnboarding(code)));
  useEffect(() => interceptBack(onBack), [onBack]);
  return (
    <>
      <View className="w-full max-w-page gap-1 self-center px-4 pb-3 pt-2">
        <IconButton label={t('back')} glyph={ArrowLeft} onPress={onBack} className="-ml-2.5" testID="back" />
        <Text variant="headline" level={1}>
          {t('onboarding.currencyTitle')}
        </Text>
        <Text>{t('onboarding.currencyBody')}</Text>
      </View>
      <CurrencyList value={code} onChange={setCode} />
      <Footer>
        <ErrorLine message={failureText(outcome)} />
        <Button
          label={t('onboarding.done', { code })}
          busy={busy}
          onPress={finish}
          testID="onboarding-done"
        />
      </Footer>
    </>
  );
}

export function OnboardingScreen(): ReactElement {
  const [isWelcomed, setWelcomed] = useState(false);
  useShield(null, 'whole', isWelcomed);
  return (
    <AboveKeyboard>
      <TabPage>
        {isWelcomed ? (
          <ChooseCurrency onBack={() => setWelcomed(false)} />
        ) : (
          <Welcome onNext={() => setWelcomed(true)} />
        )}
      </TabPage>
    </AboveKeyboard>
  );
}
