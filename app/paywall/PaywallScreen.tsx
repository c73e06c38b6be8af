import { StatusBar } from 'expo-status-bar';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { Icon } from '@/components/ui/Icon';
import { Check, Crown, X } from '@/components/ui/icons';
import { PageScroll } from '@/components/ui/Page';
import { useNotify } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import type { en } from '@/constants/strings/en';
import { FIXED } from '@/constants/theme';
import { FREE } from '@/domain/access';
import type { ProductId } from '@/domain/entitlement';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLoaded } from '@/hooks/useLoaded';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import type { ScreenProps } from '../navigation/routes';
import { PlanOffer } from './PlanOffer';
import { usePlan } from './usePlan';

type StoreMessage = keyof typeof en.storeMessages;

const FEATURES = ['accounts', 'snapshots', 'charts', 'reminders'] as const;

function Pitch({ subtitle }: { subtitle: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-2 pb-2">
      <Icon glyph={Crown} color="gold" size={44} />
      <Text variant="headline" level={1} className="text-white">
        {t('plan.full')}
      </Text>
      <Text className="text-center text-mist">{subtitle}</Text>
      <View className="max-w-full gap-1.5 pt-2">
        {FEATURES.map((feature) => (
          <View key={feature} className="flex-row items-center gap-2.5">
            <Icon glyph={Check} color="mint" strokeWidth={3} />
            <Text variant="item" className="shrink text-white">
              {t(`paywall.features.${feature}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { store, actions, platform } = useApp();
  const plan = usePlan();
  const confirm = useConfirm();
  const notify = useNotify();
  const products = useLoaded(actions.loadProducts);
  const owned = useAppState((state) => state.entitlement.productId);
  const [reply, setReply] = useState<{ message: StoreMessage | null; owned: ProductId | null } | null>(null);
  // A message goes when the plan changes, as "pending" must once the store approves.
  const message = reply?.owned === owned ? reply.message : null;
  const trouble = typeof products.value === 'string' ? products.value : null;
  const shownMessage = message ?? trouble;
  // A second subscription would not cancel the first, so a subscriber is offered lifetime alone.
  const offers = (Array.isArray(products.value) ? products.value : []).filter(
    ({ id }) => !plan.isFull || (plan.isSubscription && id === 'lifetime'),
  );

  const [ask, busy] = useSingleFlight(async (call: () => Promise<StoreMessage | null>) => {
    setReply(null);
    const outcome = await call();
    if (outcome !== 'purchased' && outcome !== 'restored')
      return setReply({ message: outcome, owned: store.getState().entitlement.productId });
    notify({ text: t(`storeMessages.${outcome}`) });
    if (navigation.isFocused()) navigation.goBack();
  });

  async function buy(productId: ProductId): Promise<StoreMessage | null> {
    const warning = {
      title: t('paywall.lifetimeTitle'),
      body: t('paywall.lifetimeBody'),
      yes: t('paywall.lifetimeYes'),
    };
    return plan.isSubscription && !(await confirm(warning)) ? null : actions.buy(productId);
  }

  const pitch = route.params?.accountLimit
    ? t('paywall.accountLimit', { limit: FREE.activeAccounts })
    : t('paywall.subtitle');
  return (
    <View
      className="flex-1 overflow-hidden bg-navy"
      style={{ paddingTop: useSafeAreaInsets().top }}
      testID="paywall"
    >
      {useIsFocused() && <StatusBar style="light" />}
      <View className="absolute -right-28 -top-28 h-[300px] w-[300px] rounded-full bg-coral/15" />
      <IconButton
        label={t('close')}
        glyph={X}
        color="white"
        onPress={navigation.goBack}
        className="ml-4 mt-3 bg-white/10"
        testID="paywall-close"
      />
      <PageScroll>
        <Pitch subtitle={plan.isFull ? plan.status : pitch} />
        {platform.billing.isSandbox && <Text className="text-center text-gold">{t('paywall.sandbox')}</Text>}
        {shownMessage && (
          <Text
            role="alert"
            aria-live="polite"
            className="overflow-hidden rounded-xl bg-white/10 p-3 text-center font-dm-bold text-white"
            testID="paywall-message"
          >
            {t(`storeMessages.${shownMessage}`)}
          </Text>
        )}
        {!products.value && <ActivityIndicator aria-label={t('loading')} color={FIXED.white} />}
        {trouble && <Button look="coral" label={t('retry')} onPress={products.retry} />}
        {offers.map((product) => (
          <PlanOffer
            key={product.id}
            product={product}
            busy={busy}
            onBuy={() => ask(() => buy(product.id))}
          />
        ))}
        {plan.manage && <Button small look="whiteLink" label={t('plan.manage')} onPress={plan.manage} />}
        <Button
          small
          look="whiteLink"
          label={t('plan.restore')}
          busy={busy}
          onPress={() => ask(actions.restorePurchases)}
          testID="paywall-restore"
        />
        <Text variant="caption" className="text-center text-mist">
          {t('paywall.renewal')}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-4">
          {(['privacy', 'terms'] as const).map((page) => (
            <Button
              key={page}
              small
              look="whiteLink"
              label={t(`legal.${page}.title`)}
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
        </View>
      </PageScroll>
    </View>
  );
}
