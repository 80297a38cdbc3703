const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, highest layer first. A layer imports only the layers after it. */
const LAYERS = [
  ['components'],
  ['hooks'],
  ['store'],
  ['storage', 'report'],
  ['services', 'video'],
  ['logic'],
];

const DEV_AND_TEST = { regex: '(^|/)(dev|test)/', message: 'Shipped code must not import dev/ or test/.' };
const DEVICE = { regex: '(^@|\\.)/device/', message: 'Only an entry point imports src/device.' };
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>.',
};
const FRAMEWORKS = {
  regex: '^(react|expo|@expo|@react-native|@/theme|@/i18n)',
  message: 'src/logic imports no React, Expo, theme or i18n module.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST, ICON_BARREL, ...patterns] }],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        '__DEV__',
        'process',
      ],
    },
  };
}

function restrictLayerImports(directories, layerIndex) {
  const higherLayers = LAYERS.slice(0, layerIndex)
    .flat()
    .map((directory) => ({
      regex: `^@/${directory}/`,
      message: `src/${directory} is a higher layer.`,
    }));
  const frameworks = directories.includes('logic') ? [FRAMEWORKS] : [];
  return restrictImports(
    directories.map((directory) => `src/${directory}/**`),
    [DEVICE, ...higherLayers, ...frameworks],
  );
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['app/**', 'src/**'], [DEVICE]),
  restrictImports(['index.tsx', 'src/device/**'], []),
  ...LAYERS.map(restrictLayerImports),
]);
