module.exports = (api) => {
  // A browser reads class names itself, so only phones need NativeWind's wrappers.
  if (api.caller((caller) => caller?.platform === 'web')) return { presets: ['babel-preset-expo'] };
  return { presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'] };
};
