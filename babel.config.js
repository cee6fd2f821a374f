module.exports = {
  // The copy that expo depends on, which always matches the SDK.
  presets: [require.resolve('babel-preset-expo', { paths: [require.resolve('expo')] })],
  // Bundles only the Paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
