const { expo } = require('../app.json');

// The paths in app.json are relative to the repository root, one level above this project.
const appConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
