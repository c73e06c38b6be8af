import { useRef, type ReactElement, type ReactNode } from 'react';

import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { useScrollIntoView } from '@/components/ui/FormScroll';
import { View, type ViewHandle } from '@/components/ui/host';
import { Alert } from '@/components/ui/Text';

import { usePlan } from './usePlan';
import type { StoreMessage } from './useStoreReply';

/** What the store said, scrolled into view. */
export function StoreLine({ message, testID }: { message?: StoreMessage; testID: string }): ReactNode {
  const t = useTranslate();
  const view = useRef<ViewHandle>(null);
  const scrollIntoView = useScrollIntoView();
  if (!message) return null;
  return (
    <View
      ref={view}
      onLayout={() => scrollIntoView(view.current)}
      className="w-full rounded-xl bg-black/25 p-3"
    >
      <Alert className="text-center font-dm-bold text-white" testID={testID}>
        {t(`storeMessages.${message}`)}
      </Alert>
    </View>
  );
}

interface PlanButtonsProps {
  busy: boolean;
  testID: string;
  onRestore(): void;
}

/** Manage, where there is a subscription, and Restore. */
export function PlanButtons({ busy, testID, onRestore }: PlanButtonsProps): ReactElement {
  const t = useTranslate();
  const { manage } = usePlan();
  return (
    <>
      {manage && <Button small look="whiteLink" label={t('plan.manage')} onPress={manage} />}
      <Button
        small
        look="whiteLink"
        label={t('plan.restore')}
        busy={busy}
        onPress={onRestore}
        testID={testID}
      />
    </>
  );
}
