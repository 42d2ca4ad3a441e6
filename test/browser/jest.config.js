module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/browser'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testTimeout: 180000,
  maxWorkers: 2,
  globalSetup: '<rootDir>/test/browser/globalSetup.ts',
  globalTeardown: '<rootDir>/test/browser/globalTeardown.ts',
  setupFilesAfterEnv: ['<rootDir>/test/browser/setUpBrowser.ts'],
  transform: {
    // Functions passed to `page.evaluate` must not depend on Babel's runtime helpers.
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};
