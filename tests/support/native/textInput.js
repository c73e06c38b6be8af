/** The system's focus. As on a phone, JavaScript hears of each move a moment after it has asked for it. */
import { Keyboard, TextInput } from 'react-native';

let current = null;

export const focusedInput = () => current;

function moveTo(next) {
  const last = current;
  if (next === last) return;
  current = next;
  setTimeout(() => {
    last?.props.onBlur?.({ nativeEvent: {} });
    next?.props.onFocus?.({ nativeEvent: {} });
  });
}

export function installTextInput() {
  current = null;
  Keyboard.dismiss = () => moveTo(null);
  Object.assign(TextInput.prototype, {
    focus() {
      moveTo(this);
    },
    blur() {
      if (current === this) moveTo(null);
    },
    isFocused() {
      return current === this;
    },
    setSelection(start, end) {
      this.selection = [start, end];
    },
    componentWillUnmount() {
      if (current === this) current = null;
    },
  });
}
