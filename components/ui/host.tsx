// React Native's own views, with class names.
import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  View as NativeView,
  type TextInputProps,
  type ViewProps as NativeViewProps,
} from 'react-native';

import { useStyle } from './Display';

export type ViewHandle = NativeView;

export interface ViewProps extends NativeViewProps {
  className?: string;
  ref?: Ref<NativeView>;
}

export function View({ className, style, ...props }: ViewProps): ReactElement {
  const own = useStyle(className);
  return <NativeView {...props} style={style ? [own, style] : own} />;
}

export function TextInput({
  className,
  style,
  ...props
}: TextInputProps & { className: string; ref: Ref<NativeTextInput> }): ReactElement {
  return <NativeTextInput {...props} allowFontScaling={false} style={[useStyle(className), style]} />;
}
