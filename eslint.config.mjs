import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** Maps each directory under src/ to the sibling directories and files that it may import. */
const mobileLayers = {
  domain: [],
  ports: ['domain'],
  adapters: ['ports', 'domain'],
  database: ['ports', 'domain'],
  services: ['database', 'ports', 'domain'],
  hooks: ['services', 'database', 'ports', 'domain'],
  components: ['ports', 'domain', 'hooks/useDependencies.ts'],
  screens: ['hooks', 'components', 'ports', 'domain', 'navigation/routes'],
};
const serverLayers = {
  ports: [],
  adapters: ['ports'],
  database: ['ports'],
  services: ['database', 'ports'],
  routes: ['services', 'dependencies.ts'],
};

function createLayerZones(sourceDirectory, layers) {
  return Object.entries(layers).map(([layer, allowedPaths]) => ({
    target: `${sourceDirectory}/${layer}`,
    from: sourceDirectory,
    except: [layer, ...allowedPaths],
  }));
}

const nonProductionModules = {
  regex: '^(@concert-history/(?!protocol/)|react-native-web|react-dom)',
  message: 'Production code imports no preview package and no workspace other than protocol.',
};
const deviceModules = {
  regex:
    '^(expo-(?!(image|font|status-bar|linear-gradient)$)|expo/|react-native-(maps|image-picker|compressor|view-shot)|@react-native-community/datetimepicker)',
  message: 'Import device modules in adapters/ only.',
};
/** `depth` is the number of directories between screens/ and the file. */
function createScreenConfig(depth) {
  const otherScreens = {
    regex: `^(\\.\\./){${depth}}[^.]`,
    message: 'A screen never imports another screen. Move shared code to components/ or hooks/.',
  };
  return {
    files: [`apps/mobile/src/screens/${'*/'.repeat(depth)}*`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [nonProductionModules, deviceModules, otherScreens] }],
    },
  };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/ios', 'apps/mobile/android', 'test-results']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptConfigs.recommended] },
  {
    // tsc and the test runners detect these errors, and the rules parse all of node_modules.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    extends: [typescriptConfigs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Deprecated functions of expo-media-library, expo-calendar and expo-file-system throw at runtime.
      '@typescript-eslint/no-deprecated': 'error',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['apps/*/src/**', 'apps/*/index.tsx', 'packages/*/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [nonProductionModules] }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...createLayerZones('apps/mobile/src', mobileLayers),
            ...createLayerZones('apps/server/src', serverLayers),
            {
              target: ['apps', 'packages'],
              from: ['dev', 'test', 'benchmarks', 'apps/mobile/test', 'apps/server/test'],
            },
            { target: ['apps/server', 'packages'], from: 'apps/mobile' },
            { target: ['apps/mobile', 'packages'], from: 'apps/server' },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [nonProductionModules, deviceModules] }] },
  },
  [1, 2].map(createScreenConfig),
  prettierConfig,
]);
