module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module:react-native-dotenv', { allowlist: ['API_URL'], allowUndefined: false, quiet: true }],
    [
      'module:react-native-dotenv',
      { moduleName: '@env/optional', allowlist: ['APP_INSTALL_URL'], quiet: true },
      'optional-settings',
    ],
  ],
};
