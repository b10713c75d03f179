const baseConfig = require('./app.base.json');

function requireSetting(name) {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. Copy app/.env.example to app/.env and fill it in.`);
  return value;
}

module.exports = {
  ...baseConfig,
  extra: {
    firebase: {
      apiKey: requireSetting('FIREBASE_API_KEY'),
      projectId: requireSetting('FIREBASE_PROJECT_ID'),
    },
    functionsBaseUrl: requireSetting('FUNCTIONS_BASE_URL'),
  },
};
