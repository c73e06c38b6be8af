import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '@/components/Translation';
import { Button, IconButton } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { FormScroll } from '@/components/ui/FormScroll';
import { View } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { Check, Crown, X } from '@/components/ui/icons';
import { useNotify } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { FIXED } from '@/constants/theme';
import { FREE } from '@/domain/access';
import type { ProductId } from '@/domain/entitlement';
import { useLoaded } from '@/hooks/useLoaded';
import { useTracker, useAppState } from '@/hooks/useTracker';

import { PlanButtons, StoreLine } from './PlanButtons';
import { PlanOffer } from './PlanOffer';
import { usePlan } from './usePlan';
import { useStoreReply, type StoreMessage } from './useStoreReply';
import type { ScreenProps } from '../navigation/routes';

const FEATURES = ['accounts', 'snapshots', 'charts', 'reminders'] as const;

function Pitch({ subtitle }: { subtitle: string }): ReactElement {
  const t = useTranslate();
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
  const t = useTranslate();
  const { actions, platform } = useTracker();
  const plan = usePlan();
  const confirm = useConfirm();
  const notify = useNotify();
  const products = useLoaded(actions.loadProducts);
  const trouble = typeof products.value === 'string' ? products.value : undefined;
  // Once the store answers again, so can its prices.
  const answers = useAppState((state) => state.storeAnswers);
  const retry = useEffectEvent(() => trouble && products.retry());
  useEffect(() => void retry(), [answers]);
  const reply = useStoreReply();
  // A second subscription would not cancel the first, so a subscriber is offered lifetime alone.
  const offers = (Array.isArray(products.value) ? products.value : []).filter(
    ({ id }) => !plan.isFull || (plan.isSubscription && id === 'lifetime'),
  );

  function finish(outcome: 'purchased' | 'restored'): null {
    notify({ text: t(`storeMessages.${outcome}`) });
    if (navigation.isFocused()) navigation.goBack();
    return null;
  }

  // A purchase that was pending is approved by someone else, at any time.
  const owned = useAppState(({ access, entitlement }) => (access.full ? entitlement.productId : null));
  const [ownedAtFirst] = useState(owned);
  const isFocused = useIsFocused();
  const wasApproved = isFocused && !reply.busy && owned !== null && owned !== ownedAtFirst;
  const onApproved = useEffectEvent(() => navigation.isFocused() && finish('purchased'));
  useEffect(() => void (wasApproved && onApproved()), [wasApproved]);

  const ask: typeof reply.ask = (button, call) =>
    reply.ask(button, async () => {
      const outcome = await call();
      return outcome === 'purchased' || outcome === 'restored' ? finish(outcome) : outcome;
    });

  function tryAgain(): void {
    void reply.ask('restore', async () => null);
    products.retry();
  }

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
      {isFocused && <StatusBar style="light" />}
      <View className="absolute -right-28 -top-28 h-[300px] w-[300px] rounded-full bg-coral/15" />
      <IconButton
        label={t('close')}
        glyph={X}
        color="white"
        onPress={navigation.goBack}
        className="ml-4 mt-3 bg-white/10"
        testID="paywall-close"
      />
      <FormScroll>
        <Pitch subtitle={plan.isFull ? plan.status : pitch} />
        {platform.billing.isSandbox && <Text className="text-center text-gold">{t('paywall.sandbox')}</Text>}
        {!products.value && <ActivityIndicator aria-label={t('loading')} color={FIXED.white} />}
        {!reply.messageAt('restore') && <StoreLine message={trouble} testID="paywall-message" />}
        {trouble && <Button look="coral" label={t('retry')} onPress={tryAgain} />}
        {offers.map((product) => (
          <Fragment key={product.id}>
            <PlanOffer
              product={product}
              busy={reply.busy}
              onBuy={() => ask(product.id, () => buy(product.id))}
            />
            <StoreLine message={reply.messageAt(product.id)} testID="paywall-message" />
          </Fragment>
        ))}
        <View className="flex-row flex-wrap justify-center gap-x-4">
          <PlanButtons
            busy={reply.busy}
            onRestore={() => ask('restore', actions.restorePurchases)}
            testID="paywall-restore"
          />
          <StoreLine message={reply.messageAt('restore')} testID="paywall-message" />
        </View>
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
      </FormScroll>
    </View>
  );
}
