const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.json').expo;

// Icons and config plugins are omitted: native binaries are built from the root project.
module.exports = { name, slug, scheme, version, orientation, userInterfaceStyle, web: { output: 'single' } };
