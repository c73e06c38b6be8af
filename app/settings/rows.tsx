import type { ReactElement, ReactNode } from 'react';

import { useTranslate } from '@/components/Translation';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Choice';
import { useShouldStack } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ChevronRight, Lock, type Glyph } from '@/components/ui/icons';
import { useNotify } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Hue } from '@/constants/theme';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useActions, useAppState } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

import { useReport } from '../feedback';

const ROW = 'min-h-16 flex-row items-center gap-4 px-4 py-3';

interface LabelProps {
  glyph: Glyph;
  hue: Hue;
  title: string;
  subtitle?: string;
}

function Label({ glyph, hue, title, subtitle }: LabelProps): ReactElement {
  const shouldStack = useShouldStack();
  return (
    <>
      {!shouldStack && <IconTile glyph={glyph} hue={hue} />}
      <View className="flex-1">
        <Text variant="item" className={cn(hue === 'loss' && 'text-loss')}>
          {title}
        </Text>
        {subtitle && <Text className="text-muted">{subtitle}</Text>}
      </View>
    </>
  );
}

export function Row({
  testID,
  onPress,
  ...label
}: LabelProps & { testID: string; onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress} className={ROW} testID={testID}>
      <Label {...label} />
      <Icon glyph={ChevronRight} color="muted" />
    </Touchable>
  );
}

export function LockRow(): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const notify = useNotify();
  const report = useReport();
  const isOn = useAppState((state) => state.settings.lockEnabled);
  const [turn] = useSingleFlight(async () => {
    const outcome = await actions.switchLock(!isOn);
    if (outcome === 'unconfirmed' || outcome === 'lockedOut' || outcome === 'noPasscode')
      notify({ text: t(`lock.${outcome}`) });
    else if (outcome !== 'cancelled') report(outcome);
  });
  return (
    <SwitchRow on={isOn} onPress={turn} className={ROW} testID="settings-lock">
      <View className="flex-row items-center gap-4">
        <Label glyph={Lock} hue="violet" title={t('lock.title')} subtitle={t('lock.hint')} />
      </View>
    </SwitchRow>
  );
}

export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card className="px-0 pb-1">
      <Text variant="label" level={2} className="px-4 pb-1 text-sm">
        {title}
      </Text>
      {children}
    </Card>
  );
}
