import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { cn } from '@/utils/cn';

import { pillBox } from './Choice';
import { usePalette } from './Display';
import { FIELD_BOX } from './Field';
import { View } from './host';
import { Icon } from './Icon';
import { Calendar, Clock } from './icons';
import { pickerProps, type MomentFieldProps } from './moment';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFormat } from '../Format';

/** A date or a time. Android opens its dialog; iOS unfolds its wheels beneath the field. */
export function MomentField(props: MomentFieldProps): ReactElement {
  const { zone } = useFormat().locale;
  const { mode, display, label, uses24Hours, disabled, pill, testID } = props;
  const [unfolded, setUnfolded] = useState(false);
  const { ink } = usePalette();

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...pickerProps(props, zone), is24Hour: uses24Hours });
    else setUnfolded(!unfolded);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${display}`}
        disabled={disabled}
        testID={testID}
        onPress={open}
        className={cn(
          pill ? pillBox(pill === 'chosen') : FIELD_BOX,
          'flex-row items-center gap-2',
          unfolded && 'border-accent',
        )}
      >
        <Icon glyph={mode === 'date' ? Calendar : Clock} color="muted" size={18} />
        <Text
          variant={pill ? 'control' : 'item'}
          className={cn('shrink', pill === 'chosen' && 'text-accent-ink')}
        >
          {display}
        </Text>
      </Touchable>
      {unfolded && (
        <View className="w-full items-center">
          <DateTimePicker
            {...pickerProps(props, zone)}
            display="spinner"
            textColor={ink}
            testID="moment-picker"
          />
        </View>
      )}
    </>
  );
}
