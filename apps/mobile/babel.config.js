const path = require('node:path');

module.exports = {
  // The preset also applies the react-native-worklets plugin.
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', { alias: { '@': path.join(__dirname, 'src') } }]],
};
