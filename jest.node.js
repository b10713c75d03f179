/** Jest settings shared by every project that runs on plain Node. */
module.exports = {
  testEnvironment: 'node',
  roots: ['packages', 'functions', 'scripts', 'dev'].map((directory) => `<rootDir>/${directory}`),
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These packages ship only ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!(fractional-indexing|flatbush|flatqueue|osm-pbf-parser-node|pbf|suncalc|@rapideditor)/)',
  ],
  setupFiles: ['<rootDir>/packages/domain/test/seedProperties.ts'],
};
