import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { Keys } from './Keys';
import { useIsKeypadOpen, type Keypad } from './useKeypad';
import { useTranslate } from '../Translation';
import { Button, IconButton, type ButtonProps } from '../ui/Button';
import { useIsShortScreen } from '../ui/Display';
import { ErrorLine } from '../ui/Field';
import { View } from '../ui/host';
import { ArrowUp, ChevronDown } from '../ui/icons';
import { Footer, useSuspendKeyboardAvoidance } from '../ui/Page';
import { KEEPS_FOCUS, NO_TAB_STOP } from '../ui/platform';
import { useShield } from '../ui/Shield';

interface KeypadFooterProps {
  keypad: Keypad;
  /** The form's amount fields, in order. With more than one, there are keys to move between them. */
  fields: readonly string[];
  /** Stands above the keys, or above Save while they are hidden. */
  children?: ReactNode;
  error?: string | null;
  save: Pick<ButtonProps, 'onPress' | 'busy' | 'testID'>;
}

/** A form's Save button, which the keypad unfolds around while an amount field is in use. */
export function KeypadFooter({ keypad, fields, children, error, save }: KeypadFooterProps): ReactElement {
  const t = useTranslate();
  const height = useIsShortScreen() ? 44 : 52;
  const isOpen = useIsKeypadOpen(keypad);
  const isLast = useStore(keypad.state, ({ inUse }) => inUse?.id === fields.at(-1));
  const steps = isOpen && fields.length > 1;
  // The keys open under the finger, and Save takes the place of the key that closes them.
  useShield('finger', null, isOpen);
  useSuspendKeyboardAvoidance(isOpen);

  const key = { ...NO_TAB_STOP, className: 'w-12 rounded-xl bg-field', style: { height } };
  const wide = { className: 'min-h-11 flex-1 px-1 py-0', keepsSize: true, style: { height } };
  return (
    <View {...(isOpen && KEEPS_FOCUS)} onFocus={keypad.stay} testID={isOpen ? 'keypad' : undefined}>
      <Footer tight={isOpen}>
        {children}
        <ErrorLine message={error} />
        {isOpen && <Keys keypad={keypad} height={height} />}
        <View className="flex-row gap-1.5">
          {isOpen && (
            <IconButton
              {...key}
              label={t('keypad.hide')}
              glyph={ChevronDown}
              onPress={keypad.leave}
              testID="key-hide"
            />
          )}
          {steps && (
            <IconButton
              {...key}
              label={t('keypad.previous')}
              glyph={ArrowUp}
              onPress={() => keypad.step(-1)}
              testID="key-previous"
            />
          )}
          <Button
            {...(isOpen ? wide : { className: 'flex-1' })}
            {...save}
            look={steps && !isLast ? 'tinted' : 'primary'}
            label={t('save')}
          />
          {steps && (
            <Button
              {...NO_TAB_STOP}
              {...wide}
              look={isLast ? 'secondary' : 'primary'}
              label={t(isLast ? 'keypad.done' : 'keypad.next')}
              onPress={() => keypad.step(1)}
              testID="key-next"
            />
          )}
        </View>
      </Footer>
    </View>
  );
}
