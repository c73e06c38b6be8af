import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Crown } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { useNavigator } from '../navigation/routes';
import { usePlan } from '../paywall/usePlan';

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const { actions, platform } = useApp();
  const plan = usePlan();
  const navigator = useNavigator();
  const [message, setMessage] = useState<string | null>(null);
  const [restore, busy] = useSingleFlight(async () =>
    setMessage(t(`storeMessages.${await actions.restorePurchases()}`)),
  );
  const content = (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon glyph={Crown} color="gold" size={24} />
        <Text variant="heading" level={2} className="flex-1 text-white">
          {t(plan.isFull ? 'plan.full' : 'plan.free')}
        </Text>
      </View>
      <Text className="text-white" testID="plan-status">
        {plan.status}
        {plan.isFull && platform.billing.isSandbox && ` ${t('paywall.sandbox')}`}
      </Text>
      <View className="flex-row flex-wrap gap-x-2 pt-1">
        <Button
          small
          look="white"
          label={t(plan.isFull ? 'plan.details' : 'locked.unlock')}
          onPress={() => navigator.navigate('Paywall')}
          testID="settings-full-access"
        />
        {plan.manage && <Button small look="whiteLink" label={t('plan.manage')} onPress={plan.manage} />}
        <Button
          small
          look="whiteLink"
          label={t('plan.restore')}
          busy={busy}
          onPress={restore}
          testID="settings-restore"
        />
      </View>
      {message && (
        <Text role="alert" aria-live="polite" className="font-dm-bold text-white">
          {message}
        </Text>
      )}
    </View>
  );
  return plan.isFull ? (
    <View className="rounded-3xl bg-navy-light p-5">{content}</View>
  ) : (
    <GradientCard>{content}</GradientCard>
  );
}
