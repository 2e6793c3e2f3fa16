const esModulePackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@shopify/flash-list',
  'brotli',
  'dfa',
  'eventsource-parser',
  'fontkit',
  'linebreak',
  'pdfkit',
  'unicode-(trie|properties)',
  '@exodus',
  'lucide-react-native',
  'uuid',
];

const sharedConfig = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${esModulePackages.join('|')})/)`,
  ],
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'components',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: ['<rootDir>/jest.setup.js'],
      testMatch: ['**/*.test.tsx'],
    },
  ],
};
