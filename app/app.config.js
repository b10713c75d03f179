const baseConfig = require('./app.base.json');

const SETTING_FORMATS = {
  FIREBASE_API_KEY: { pattern: /^[\w-]+$/, description: 'the apiKey of the Firebase Web app' },
  FIREBASE_PROJECT_ID: { pattern: /^[a-z][a-z\d-]{4,28}[a-z\d]$/, description: 'a Firebase project id' },
  FUNCTIONS_BASE_URL: {
    pattern: /^https:\/\/[\w.-]+(\/[\w.-]+)*$/,
    description: 'an https URL without a trailing slash',
  },
};

function requireSetting(name) {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. Copy app/.env.example to app/.env and fill it in.`);
  const { pattern, description } = SETTING_FORMATS[name];
  if (!pattern.test(value)) throw new Error(`${name} must be ${description}, but is "${value}".`);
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
