module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: {
      // Expo's CLI selects this profile itself. Under React Native's, the preset would target legacy Hermes.
      presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
      // Rewrites imports from react-native-paper so that only the components in use are bundled.
      plugins: ['react-native-paper/babel'],
    },
  },
};
