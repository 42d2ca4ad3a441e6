module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/build', '/coverage', '/ios'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      excludedFiles: ['**/__tests__/**', 'test/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    { files: ['src/**', 'App.tsx'], rules: { 'react-native/no-color-literals': 'error' } },
    { files: ['dev/**', 'scripts/**', 'test/**'], env: { browser: true, node: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
  rules: {
    'no-empty': 'error',
    'react/react-in-jsx-scope': 'off',
  },
};
