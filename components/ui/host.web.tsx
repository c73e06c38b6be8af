// In a browser these are plain elements, styled by `public/index.html`. react-native-web's own take several times as long to
// draw, so they serve only where its measuring and its touch system are needed.
import type { LinearGradientProps } from 'expo-linear-gradient';
import type { CSSProperties, HTMLAttributes, ReactElement, Ref } from 'react';
import {
  TextInput as LibraryTextInput,
  View as LibraryView,
  type TextInputProps,
  type TextProps,
  type ViewProps,
} from 'react-native';

/** react-native-web takes class names as a style. */
const asStyle = (className = ''): object => ({ $$css: true, [className]: className });

export function View(props: ViewProps & { ref?: Ref<LibraryView> }): ReactElement {
  if ('ref' in props || props.onLayout || props.pointerEvents || props.onStartShouldSetResponderCapture)
    return <LibraryView {...props} style={[asStyle(props.className), props.style]} />;
  const { className = '', testID, accessible, collapsable, accessibilityViewIsModal, ...rest } = props;
  return (
    <div {...(rest as HTMLAttributes<HTMLElement>)} className={`box ${className}`} data-testid={testID} />
  );
}

export function HostText(props: TextProps & { 'aria-level'?: 1 | 2 }): ReactElement {
  const { className, numberOfLines, role, 'aria-level': level } = props;
  const style = props.style as CSSProperties | undefined;
  const Tag = level ? (`h${level}` as const) : 'span';
  return (
    <Tag
      dir="auto"
      role={level ? undefined : role}
      aria-live={props['aria-live']}
      className={`words ${numberOfLines === 1 ? 'one-line ' : ''}${className}`}
      style={style?.lineHeight ? { ...style, lineHeight: `${style.lineHeight}px` } : style}
      data-testid={props.testID}
    >
      {props.children}
    </Tag>
  );
}

/** In a form of its own. Otherwise, at each keystroke, Chromium's autofill measures every input on the page. */
export const TextInput = (props: TextInputProps): ReactElement => (
  <form style={{ display: 'contents' }} onSubmit={(event) => event.preventDefault()}>
    <LibraryTextInput {...props} style={[asStyle(props.className), props.style]} />
  </form>
);

/** Downwards or, given an `end`, towards the lower right corner. */
export function Gradient({ colors, locations, end, style }: LinearGradientProps): ReactElement {
  const stops = colors.map((color, index) => `${String(color)} ${(locations?.[index] ?? index) * 100}%`);
  const backgroundImage = `linear-gradient(to bottom ${end ? 'right' : ''}, ${stops.join()})`;
  return <div style={{ ...(style as CSSProperties), backgroundImage, pointerEvents: 'none' }} />;
}
