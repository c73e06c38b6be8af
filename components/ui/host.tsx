// What every screen is built from. On a phone, NativeWind gives these their `className`.
// This file is `.tsx` like its twin, because Metro tries every `.ts` before any `.web.tsx`.
export { Text as HostText, TextInput, View } from 'react-native';
export { LinearGradient as Gradient } from 'expo-linear-gradient';
