const devImports = {
  group: ['**/dev/**'],
  message: 'src/ must work with dev/ deleted.',
};
const deviceLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/react-native-keep-awake',
    'react-native-keychain',
    'react-native-nitro-sound',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
    'store-billing',
  ],
  message: 'Use an adapter from src/platform/.',
};
const reactLibraries = {
  group: ['/react', '/react-native', '/react-native-*', '/react-i18next'],
  message: 'This directory is pure: it imports neither React nor React Native.',
};
const screens = {
  group: ['**/screens/**'],
  message: 'Imports point from screens to domains, not back.',
};
const iconIndex = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/NAME: Metro does not tree-shake.',
};

function restrictImports(files, patterns, excludedFiles = []) {
  return {
    files,
    excludedFiles: [
      '*.test.*',
      '*.corpus.ts',
      '**/testing/**',
      ...excludedFiles,
    ],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [iconIndex], patterns: [devImports, ...patterns] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build/',
    'server/',
    'node_modules/',
    'test-results/',
    '*.generated.ts',
    'src/api/schema.d.ts',
  ],
  rules: {
    // `void` marks a promise whose rejection the callee handles.
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    restrictImports(['src/**'], [deviceLibraries, screens]),
    restrictImports(['src/screens/**', 'src/navigation/**'], [deviceLibraries]),
    restrictImports(['src/platform/native/**'], [screens]),
    restrictImports(
      [
        'src/text/**',
        'src/fountain/**',
        'src/pagination/**',
        'src/formats/**',
        'src/transliteration/**',
        'src/editor/webview/**',
      ],
      [deviceLibraries, reactLibraries, screens],
    ),
  ],
};
