import { useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { KindPicker, KindTile } from '@/components/kinds';
import { useTranslate } from '@/components/Translation';
import { pillBox } from '@/components/ui/Choice';
import { ErrorLine, Field, Input } from '@/components/ui/Field';
import { View } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { ChevronDown, ChevronUp } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Kind } from '@/domain/kind';
import { cn } from '@/utils/cn';

import type { AccountForm } from './useAccountForm';

interface NameAndKindProps {
  ref: Ref<TextInput>;
  form: AccountForm;
  isNew: boolean;
  onKind(kind: Kind): void;
  onNext(): void;
}

/** A new account shows side and kind up front. An existing one folds them away, to leave room for its balance. */
export function NameAndKind({ ref, form, isNew, onKind, onNext }: NameAndKindProps): ReactElement {
  const t = useTranslate();
  const [isUnfolded, setUnfolded] = useState(false);
  const { name, kind } = form.values;
  const error = form.touched.name ? form.errors.name : undefined;
  const picker = <KindPicker value={kind} onChange={onKind} />;
  const input = (
    <Input
      ref={ref}
      label={t('account.name')}
      value={name}
      invalid={error !== undefined}
      autoFocus={isNew}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={(text) => void form.setFieldValue('name', text)}
      onSubmitEditing={onNext}
      className={cn(!isNew && 'min-w-0 grow basis-[8rem]')}
      testID="account-name"
    />
  );
  if (isNew) {
    return (
      <>
        {picker}
        <Field label={t('account.name')} error={error} errorTestID="account-name-error">
          {input}
        </Field>
      </>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <KindTile kind={kind} size={48} />
        {input}
        <Touchable
          aria-label={t('account.kindIs', { kind: t(`kind.${kind}`) })}
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
          className={cn(pillBox(false), 'flex-row items-center gap-1 px-3')}
          testID="account-kind"
        >
          <Text variant="control">{t(`kind.${kind}`)}</Text>
          <Icon glyph={isUnfolded ? ChevronUp : ChevronDown} size={16} />
        </Touchable>
      </View>
      <ErrorLine message={error} testID="account-name-error" />
      {isUnfolded && picker}
    </>
  );
}
