// Expo's bundler calls Promise.withResolvers, which Node 20 lacks.
require('core-js/es/promise/with-resolvers');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = getDefaultConfig(__dirname);
