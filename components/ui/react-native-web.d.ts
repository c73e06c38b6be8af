declare module 'react-native-web' {
  /** An HTML element that takes React Native's styles. */
  export function unstable_createElement(type: string, props: object): import('react').ReactElement;
}
