import { useWindowDimensions, type PressableProps, type TextInputProps } from 'react-native';

/** How much larger than usual the user wants text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

export const selectOnFocus = (onFocus: TextInputProps['onFocus']): TextInputProps => ({
  onFocus,
  selectTextOnFocus: true,
});

/** Only a browser needs telling that Space works a switch or a radio button. */
export const pressOnSpace = (_onPress: () => void): PressableProps => ({});
