const { name, slug, version, scheme, userInterfaceStyle } = require('../../app.json').expo;

// The development client is built from the root's app.json. This project only serves its JavaScript.
module.exports = { name, slug, version, scheme, userInterfaceStyle, platforms: ['ios', 'android'] };
