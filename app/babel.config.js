// Paper always asks for the native animation driver, which the web lacks and warns about.
const scriptDrivenAnimation = () => ({
  visitor: {
    ObjectProperty({ node }) {
      if (node.key.name === 'useNativeDriver' && node.value.value === true)
        node.value.value = false;
    },
  },
});

module.exports = (babel) => ({
  presets: ['babel-preset-expo'],
  plugins: babel.caller((caller) => caller?.platform === 'web') ? [scriptDrivenAnimation] : [],
  // Bundles only the Paper components that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
});
