const { expo } = require('../app.json');

// Asset paths in app.json are relative to the repository root, one level above this project.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./src/', '"../src/'));

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
