const FAKES = {
  '@react-native-async-storage/async-storage': 'asyncStorage',
  'expo-background-task': 'backgroundTask',
  'expo-camera': 'camera',
  'expo-constants': 'constants',
  'expo-(crypto|device|localization|network)': 'device',
  'expo-file-system': 'fileSystem',
  'expo-image-manipulator': 'imageManipulator',
  'expo-image-picker': 'imagePicker',
  'expo-location': 'location',
  'expo-notifications': 'notifications',
  'expo-secure-store': 'secureStore',
  'expo-task-manager': 'taskManager',
  'react-native-maps': 'maps',
  'react-native-webview': 'webView',
};

const SCRIPTS = '\\.[jt]sx?$';

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPTS];
  const plugins = [require.resolve('./tests/support/importAsRequire')];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/*.test.js'],
    testEnvironment: '<rootDir>/tests/support/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transform: { [SCRIPTS]: [transformer, { ...babelOptions, plugins }] },
    // These two ship only as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(p-limit|yocto-queue|'),
    ),
    moduleNameMapper: Object.fromEntries(
      Object.entries(FAKES).map(([name, fake]) => [`^${name}$`, `<rootDir>/tests/fakes/${fake}`]),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  maxWorkers: 2,
  // With an empty cache, the first launch compiles all of React Native.
  testTimeout: 180_000,
};
