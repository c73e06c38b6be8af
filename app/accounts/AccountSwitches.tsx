import type { ReactElement } from 'react';

import { useTranslate } from '@/components/Translation';
import { SwitchLabel, SwitchRow } from '@/components/ui/Choice';
import { sideOf } from '@/domain/kind';
import { isLiquidByDefault } from '@/domain/liquid';

import type { AccountForm } from './useAccountForm';

export function LiquidSwitch({ form }: { form: AccountForm }): ReactElement {
  const t = useTranslate();
  const { kind, isLiquid } = form.values;
  const usual = isLiquidByDefault(kind);
  const isOn = isLiquid ?? usual;
  return (
    <SwitchRow
      on={isOn}
      onPress={() => void form.setFieldValue('isLiquid', isOn === usual ? !isOn : null)}
      testID="account-liquid"
    >
      <SwitchLabel title={t('account.liquid')} hint={t(`account.liquidHint.${sideOf(kind)}`)} />
    </SwitchRow>
  );
}

export function AlreadyHadSwitch({
  on,
  count = 1,
  onChange,
}: {
  on: boolean;
  count?: number;
  onChange(on: boolean): void;
}): ReactElement {
  const t = useTranslate();
  return (
    <SwitchRow on={on} onPress={() => onChange(!on)} testID="account-already-had">
      <SwitchLabel title={t('account.alreadyHad', { count })} hint={t('account.alreadyHadHint')} />
    </SwitchRow>
  );
}
