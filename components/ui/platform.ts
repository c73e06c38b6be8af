import { useWindowDimensions, type PressableProps, type TextInput } from 'react-native';

/** How much larger than usual the user wants text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

export const SELECTS_NATIVELY = true;
export const selectAll = (_input: TextInput | null): void => undefined;

/** Only a browser needs telling that Space works a switch or a radio button. */
export const pressOnSpace = (_onPress: () => void): PressableProps => ({});
