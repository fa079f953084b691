import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** The app's layers, top first. A file imports only from its own layer and those below. */
const APP_LAYERS = ['screens', 'components', 'hooks', 'stores', 'lib'];

const DEVICE_PACKAGES = {
  group: [
    'expo-*',
    '@notifee/*',
    '@rnmapbox/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'maplibre-gl',
  ],
  message: 'Use the adapter in lib/device, or the component that wraps it.',
};
const SERVER = { group: ['@safety/server/*'], message: 'The app and core never import the server.' };

function layerRule(layer, index) {
  const above = APP_LAYERS.slice(0, index).flatMap((name) => [`@${name}/*`, `../**/${name}/*`]);
  const patterns = [
    SERVER,
    ...(above.length > 0 ? [{ group: above, message: 'Imports point down only.' }] : []),
    ...(['screens', 'hooks', 'stores'].includes(layer) ? [DEVICE_PACKAGES] : []),
  ];
  return {
    files: [`app/${layer}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      ...(layer !== 'lib' && { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] }),
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', 'data', 'test-results', 'app/{android,ios,public,.expo}']),
  { files: ['app/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], ignores: ['app/**'], extends: [typescript.configs.recommended] },
  {
    rules: {
      complexity: ['error', 15],
      'max-lines': ['error', { max: 400 }],
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['app/**'],
    rules: {
      'no-console': 'error',
      // TypeScript and the bundlers check imports; these rules would parse every package again.
      ...Object.fromEntries(
        [
          'no-unresolved',
          'named',
          'namespace',
          'default',
          'export',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
    },
  },
  ...APP_LAYERS.map(layerRule),
  {
    files: ['core/src/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [SERVER, { group: ['node:*', 'react*', 'expo*'], message: 'Core runs everywhere.' }] },
      ],
    },
  },
  {
    files: ['**/*.{test,spec}.{ts,tsx}', 'app/__{tests,mocks}__/**'],
    rules: { 'max-lines-per-function': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
);
