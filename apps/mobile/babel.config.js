module.exports = {
  // The preset also applies the react-native-worklets plugin.
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', { cwd: __dirname, alias: { '@': './src' } }]],
};
