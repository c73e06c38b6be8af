import type { ReactElement } from 'react';

import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/Card';
import { View } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { Crown } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useTracker } from '@/hooks/useTracker';

import { useNavigator } from '../navigation/routes';
import { PlanButtons, StoreLine } from '../paywall/PlanButtons';
import { usePlan } from '../paywall/usePlan';
import { useStoreReply } from '../paywall/useStoreReply';

export function PlanCard(): ReactElement {
  const t = useTranslate();
  const { actions, platform } = useTracker();
  const plan = usePlan();
  const navigator = useNavigator();
  const { ask, busy, messageAt } = useStoreReply();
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
        <PlanButtons
          busy={busy}
          onRestore={() => ask('restore', actions.restorePurchases)}
          testID="settings-restore"
        />
      </View>
      <StoreLine message={messageAt('restore')} testID="plan-message" />
    </View>
  );
  return plan.isFull ? (
    <View className="rounded-3xl bg-navy-light p-5">{content}</View>
  ) : (
    <GradientCard>{content}</GradientCard>
  );
}
