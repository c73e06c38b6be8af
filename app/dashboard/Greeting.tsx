import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Button, IconButton } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Card';
import { usePageWidth } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Eye, EyeOff } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { hourOf } from '@/domain/day';
import { useActions, useAppState } from '@/hooks/useTracker';

import { useReport } from '../feedback';
import { useNavigator } from '../navigation/routes';

function HideAmounts(): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const report = useReport();
  const isHidden = useAppState((state) => state.settings.amountsHidden);
  return (
    <IconButton
      label={t(isHidden ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
      glyph={isHidden ? EyeOff : Eye}
      onPress={async () => report(await actions.hideAmounts(!isHidden))}
      className="bg-field"
      testID="hide-amounts"
    />
  );
}

/** With less, the greeting would push its buttons onto a line of their own. */
const ROOM_FOR_HEADLINE = 335;

export function Greeting(): ReactElement {
  const t = useTranslate();
  const navigator = useNavigator();
  const hour = useAppState((state) => hourOf(state.now));
  const today = useAppState((state) => state.today);
  const later = hour < 18 ? 'afternoon' : 'evening';
  return (
    <Spread className="gap-x-2 gap-y-2 pt-4">
      <View className="max-w-full">
        <Text
          variant={usePageWidth() < ROOM_FOR_HEADLINE ? 'heading' : 'headline'}
          level={1}
          className="tracking-[-0.5px]"
        >
          {t(`dashboard.${hour < 12 ? 'morning' : later}`)}
        </Text>
        <Text className="text-muted">{useFormat().day(today, 'greeting')}</Text>
      </View>
      <View className="max-w-full flex-row flex-wrap gap-1.5">
        <HideAmounts />
        <Button
          small
          look="soft"
          label={t('dashboard.addAccount')}
          onPress={() => navigator.navigate('AccountEditor')}
          className="px-3"
          testID="add-account"
        />
      </View>
    </Spread>
  );
}
