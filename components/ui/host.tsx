// What every screen is built from. On a phone, NativeWind gives these their `className`.
export { Text as HostText, TextInput, View } from 'react-native';
export { LinearGradient as Gradient } from 'expo-linear-gradient';
