// The Expo configuration of both entries. Paths are absolute, because their project roots differ.
const { version } = require('../package.json');

const resolveAsset = (fileName) => require.resolve(`../assets/${fileName}`);

module.exports = {
  name: 'Sightglass',
  slug: 'sightglass',
  scheme: 'sightglass',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  plugins: ['expo-router'],
};
