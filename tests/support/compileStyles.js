const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const tailwind = require('tailwindcss');

/** Compiles the class names as Metro does for a phone, so tests see the colours that users see. */
module.exports = async () => {
  process.env.NATIVEWIND_OS = 'ios';
  const from = 'app/global.css';
  const { css } = await postcss([tailwind('tailwind.config.ts')]).process(readFileSync(from), { from });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  mkdirSync('.expo', { recursive: true });
  writeFileSync('.expo/test-styles.json', JSON.stringify(styles));
};
