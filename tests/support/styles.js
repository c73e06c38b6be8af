// Stands in for the app's stylesheet import with what compileStyles.js wrote.
import { readFileSync } from 'node:fs';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(JSON.parse(readFileSync('.expo/test-styles.json', 'utf8')));
