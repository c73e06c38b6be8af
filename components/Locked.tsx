import type { ReactElement } from 'react';

import { useTranslate } from './Translation';
import { Button } from './ui/Button';
import { Card } from './ui/Card';
import { EmptyState } from './ui/EmptyState';
import { Crown, Lock } from './ui/icons';
import { Notice } from './ui/Notice';

interface LockedProps {
  onUnlock(): void;
}

export function LockedFeature({
  feature,
  onUnlock,
}: LockedProps & { feature: 'charts' | 'compare' | 'reminders' }): ReactElement {
  const t = useTranslate();
  return (
    <Card className="rounded-3xl py-0">
      <EmptyState glyph={Lock} title={t(`locked.${feature}.title`)} body={t(`locked.${feature}.body`)}>
        <Button label={t('locked.unlock')} glyph={Crown} onPress={onUnlock} testID="unlock" />
      </EmptyState>
    </Card>
  );
}

export function LockedHistory({ count, onUnlock }: LockedProps & { count: number }): ReactElement {
  const t = useTranslate();
  return (
    <Notice glyph={Lock} title={t('history.lockedTitle', { count })} body={t('history.lockedBody')}>
      <Button small label={t('locked.unlock')} onPress={onUnlock} testID="unlock" />
    </Notice>
  );
}
