const { createMetroConfig } = require('../config/metroConfig.cjs');

module.exports = createMetroConfig(__dirname);
