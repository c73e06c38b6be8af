import type { PressableProps, TextInput } from 'react-native';

export const textScaleOf = (fontScale: number): number => fontScale;

export const SELECTS_NATIVELY = true;
export const selectAll = (_input: TextInput | null): void => undefined;

/** Only a browser needs telling that Space works a switch or a radio button. */
export const pressOnSpace = (_onPress: () => void): PressableProps => ({});

/** On Android, a view that cannot take focus would also lose its click action. */
export const NO_TAB_STOP: Pick<PressableProps, 'tabIndex'> = {};

export const HAS_NATIVE_DRIVER = true;
