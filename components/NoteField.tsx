import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { NOTE_LIMIT, noteTooLong } from '@/domain/text';

import { useTranslate } from './Translation';
import { Field, Input } from './ui/Field';

interface NoteFieldProps {
  ref?: Ref<TextInput>;
  value: string;
  testID: string;
  onChange(text: string): void;
}

export function NoteField({ ref, value, testID, onChange }: NoteFieldProps): ReactElement {
  const t = useTranslate();
  const error = noteTooLong(value) ? t('fields.noteTooLong', { limit: NOTE_LIMIT }) : null;
  return (
    <Field label={t('fields.note')} error={error} errorTestID={`${testID}-error`}>
      <Input
        ref={ref}
        label={t('fields.note')}
        value={value}
        invalid={error !== null}
        multiline
        onChangeText={onChange}
        testID={testID}
      />
    </Field>
  );
}
