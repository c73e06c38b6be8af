import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AmountRules } from '@/domain/amountText';
import type { FieldText } from '@/domain/figures';
import { beginTyping, pressKey, retype, type Key, type Selection, type Typing } from '@/domain/typing';

import { SELECTION_LAGS, interceptBack } from '../ui/platform';

/** What the keypad needs of the form that it serves. */
export interface KeypadForm {
  /** The ids of its amount fields, in the order that Next takes. */
  fields: readonly string[];
  read(id: string): FieldText;
  write(id: string, text: string): void;
  onLeave?(): void;
  /** Next was pressed in this field. */
  onNext?(id: string): void;
}

export interface InUse {
  id: string;
  typing: Typing;
  rules: AmountRules;
}

/**
 * Holds which field is in use, and its text. Keys go by this rather than by the system's focus, which on a
 * phone follows later, so a quick digit never lands in the field just left.
 */
export interface Keypad {
  state: StoreApi<{ inUse: InUse | null }>;
  serve(form: KeypadForm): void;
  enter(id: string): void;
  leave(): void;
  /** Goes to the next or previous field. Past the last, it leaves. */
  step(by: 1 | -1): void;
  press(key: Key): void;
  /** The text, as a hardware keyboard or a paste has changed it. */
  retype(id: string, text: string): void;
  /** The app is about to focus this field. */
  willFocus(id: string): void;
  /** The system has focused this field. Gives whether that enters it. */
  didFocus(id: string): boolean;
  didBlur(id: string, isBack: () => boolean): void;
  /** The focus has only moved to the keypad itself. */
  stay(): void;
  didTouch(): void;
  didSelect(id: string, selection: Selection): void;
}

/** Long enough for the focus to reach another amount, and for a click to end before the keypad goes. */
const BLUR_GRACE_MS = 150;

function createKeypad(firstForm: KeypadForm): Keypad {
  const state: Keypad['state'] = createStore(() => ({ inUse: null as InUse | null }));
  const current = (): InUse | null => state.getState().inUse;
  let form = firstForm;
  let awaitedFocus: string | null = null;
  let leaving: ReturnType<typeof setTimeout> | undefined;
  let wasTouched = false;
  let selected: Selection | undefined;

  function show(inUse: InUse | null): void {
    const left = current();
    clearTimeout(leaving);
    [wasTouched, selected] = [false, undefined];
    state.setState({ inUse });
    if (left && left.id !== inUse?.id) form.onLeave?.();
  }

  function change(next: (inUse: InUse) => Typing): void {
    const inUse = current();
    if (!inUse) return;
    const typing = next(inUse);
    show({ ...inUse, typing });
    form.write(inUse.id, typing.text);
  }

  const keypad: Keypad = {
    state,
    serve: (latest) => void (form = latest),

    enter(id) {
      const { text, rules } = form.read(id);
      show({ id, rules, typing: beginTyping(text, rules) });
    },

    leave() {
      awaitedFocus = null;
      show(null);
    },

    step(by) {
      const from = current()?.id;
      if (from && by === 1) form.onNext?.(from);
      const id = form.fields[form.fields.indexOf(from ?? '') + by];
      if (id !== undefined) keypad.enter(id);
      else if (by === 1) keypad.leave();
    },

    press: (key) => change(({ typing, rules }) => pressKey(typing, key, rules, selected)),

    retype(id, text) {
      if (current()?.id !== id) keypad.enter(id);
      change(({ typing, rules }) => retype(typing, text, rules));
    },

    willFocus: (id) => void (awaitedFocus = id),

    didFocus(id) {
      // After two quick Nexts, word of the first focus arrives when the second field is already in use.
      if (awaitedFocus !== null && awaitedFocus !== id) return false;
      awaitedFocus = null;
      if (current()?.id === id) return false;
      keypad.enter(id);
      return true;
    },

    didBlur(id, isBack) {
      if (current()?.id !== id) return;
      clearTimeout(leaving);
      leaving = setTimeout(() => isBack() || keypad.leave(), BLUR_GRACE_MS);
    },

    stay: () => clearTimeout(leaving),

    didTouch() {
      [awaitedFocus, wasTouched] = [null, true];
    },

    didSelect(id, selection) {
      const inUse = current();
      if (inUse?.id === id && (!SELECTION_LAGS || wasTouched || !inUse.typing.selection))
        selected = selection;
    },
  };
  return keypad;
}

export const useFieldInUse = (keypad: Keypad): string | undefined =>
  useStore(keypad.state, ({ inUse }) => inUse?.id);

export const useIsKeypadOpen = (keypad: Keypad): boolean =>
  useStore(keypad.state, ({ inUse }) => inUse !== null);

/** A form's keypad. While it is open, Android's Back closes it. */
export function useKeypad(form: KeypadForm): Keypad {
  const [keypad] = useState(() => createKeypad(form));
  useLayoutEffect(() => keypad.serve(form));
  useEffect(() => {
    let giveBack: (() => void) | undefined;
    const stop = keypad.state.subscribe(({ inUse }) => {
      if (inUse) return void (giveBack ??= interceptBack(keypad.leave));
      giveBack?.();
      giveBack = undefined;
    });
    return () => {
      stop();
      giveBack?.();
    };
  }, [keypad]);
  return keypad;
}
