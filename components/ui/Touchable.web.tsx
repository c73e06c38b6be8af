import { useRef, type CSSProperties, type ReactElement } from 'react';

import { cn } from '@/utils/cn';

import type { TouchableProps } from './Touchable';

const LONG_PRESS_MS = 500;

/** The browser's own button, which Enter and Space work whatever its role. */
export function Touchable(props: TouchableProps): ReactElement {
  const { role = 'button', disabled, onPress, onLongPress } = props;
  const hold = useRef<{ timer?: ReturnType<typeof setTimeout>; wasLong?: boolean }>({});
  const holding = onLongPress && {
    onPointerDown() {
      const timer = setTimeout(() => {
        hold.current.wasLong = true;
        onLongPress();
      }, LONG_PRESS_MS);
      hold.current = { timer };
    },
    onPointerUp: () => clearTimeout(hold.current.timer),
    onPointerLeave: () => clearTimeout(hold.current.timer),
  };
  return (
    <button
      type="button"
      role={role}
      disabled={disabled === true}
      tabIndex={props.tabIndex}
      aria-label={props['aria-label']}
      aria-busy={props['aria-busy']}
      aria-checked={props['aria-checked']}
      aria-disabled={disabled || undefined}
      aria-expanded={props['aria-expanded']}
      aria-selected={props['aria-selected']}
      className={cn('box pressable min-h-11 min-w-11 active:opacity-70', props.className)}
      style={props.style as CSSProperties}
      data-testid={props.testID}
      onClick={() => {
        if (!hold.current.wasLong) onPress();
        hold.current = {};
      }}
      {...holding}
    >
      {props.children}
    </button>
  );
}
