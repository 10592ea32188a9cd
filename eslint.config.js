const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'react-native-audio-record',
  'react-native-device-info',
  'react-native-fs',
  'react-native-localize',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-sound',
  'react-native-vision-camera',
];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  models: [],
  device: ['models'],
  utils: ['models', 'device'],
  content: ['models', 'device'],
  theme: [],
  modules: ['models', 'device', 'utils'],
  detectors: ['models', 'device', 'utils'],
  stores: ['models', 'device'],
  services: ['models', 'device', 'utils', 'content', 'detectors', 'stores'],
  hooks: ['models', 'device', 'utils', 'content', 'stores', 'services', 'theme'],
  components: ['models', 'device', 'utils', 'content', 'services', 'theme', 'hooks'],
  screens: ['models', 'content', 'services', 'theme', 'hooks', 'components', 'navigation'],
  navigation: ['models', 'theme', 'hooks', 'components', 'screens'],
};
const REACT_DIRECTORIES = ['modules', 'theme', 'hooks', 'components', 'screens', 'navigation'];

function createImportRule(directory) {
  const forbiddenDirectories = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'bench'].filter(
    name => name !== directory && !ALLOWED_IMPORTS[directory].includes(name),
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})(/|$)`,
      message: `ALLOWED_IMPORTS lists the directories that src/${directory} may import.`,
    },
  ];
  if (directory !== 'modules') {
    patterns.push({
      group: DEVICE_LIBRARIES,
      message: 'Only src/modules imports device libraries.',
    });
  }
  if (!REACT_DIRECTORIES.includes(directory)) {
    patterns.push({ regex: '^react(-native)?$', message: `src/${directory} runs outside React.` });
  }
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'build', 'coverage', 'vendor'] },
  ...reactNativeConfig,
  { rules: { 'react/react-in-jsx-scope': 'off' } },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['src/**/*.{ts,tsx}'], rules: { 'no-console': 'error' } },
  ...Object.keys(ALLOWED_IMPORTS).map(createImportRule),
];
