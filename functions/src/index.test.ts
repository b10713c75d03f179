const SETTINGS = {
  MAIL_FROM: 'Kinroam <hello@kinroam.test>',
  CONTACT_EMAIL: 'help@kinroam.test',
  OPERATOR_NAME: 'Kinroam Test Ltd',
  FUNCTIONS_BASE_URL: 'https://functions.test',
};

jest.mock('firebase-admin/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase-admin/auth', () => ({ getAuth: jest.fn() }));
jest.mock('firebase-admin/firestore', () => ({ getFirestore: jest.fn() }));
jest.mock('./createFunctions', () => ({ createFunctions: (dependencies) => dependencies }));

/** Returns the dependencies that the entry point hands to `createFunctions`. */
function loadEntryPoint(environment) {
  jest.replaceProperty(process, 'env', environment);
  jest.resetModules();
  return require('./index');
}

afterEach(() => jest.restoreAllMocks());

test('hands the settings to the functions', () => {
  const { getSettings } = loadEntryPoint({ ...SETTINGS, SMTP_URL: 'smtps://user:secret@mail.test:465' });
  expect({ ...getSettings() }).toEqual({
    smtpUrl: 'smtps://user:secret@mail.test:465',
    mailFrom: 'Kinroam <hello@kinroam.test>',
    contactEmail: 'help@kinroam.test',
    operatorName: 'Kinroam Test Ltd',
    functionsBaseUrl: 'https://functions.test',
  });
});

test.each(Object.keys(SETTINGS))('fails to load without %s', (name) => {
  expect(() => loadEntryPoint({ ...SETTINGS, [name]: undefined })).toThrow(new Error(`${name} is not set.`));
});

test.each([
  ['MAIL_FROM', 'Kinroam'],
  ['CONTACT_EMAIL', 'help'],
  ['OPERATOR_NAME', ' '],
  ['FUNCTIONS_BASE_URL', 'http://functions.test'],
  ['FUNCTIONS_BASE_URL', 'https://functions.test/'],
  ['SMTP_URL', 'mail.test:465'],
])('fails to load with %s=%j', (name, value) => {
  expect(() => loadEntryPoint({ ...SETTINGS, [name]: value })).toThrow(`${name} must`);
});

test('the error for a malformed secret does not hold its value', () => {
  expect(() => loadEntryPoint({ ...SETTINGS, SMTP_URL: 'user:secret@mail.test' })).toThrow(
    new Error('SMTP_URL must be an smtp or smtps URL.'),
  );
});

test('a function without the secret fails by name when it reads the secret', () => {
  const { getSettings } = loadEntryPoint(SETTINGS);
  expect(() => getSettings().smtpUrl).toThrow('SMTP_URL');
});

test('loads without settings while the Firebase CLI lists the functions', () => {
  expect(() => loadEntryPoint({ FUNCTIONS_CONTROL_API: 'true' })).not.toThrow();
});
