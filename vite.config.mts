import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their own web implementations in files with these extensions. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
/** react-native-toast-message and Reanimated ship JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Runs the Babel plugin that Metro runs on the phone. Without it, nothing animates. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.(tsx?|js)$/, exclude: /\/\.vite\// },
        code: /['"]worklet['"]|react-native-reanimated/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: filename.endsWith('.js') ? ['jsx'] : ['jsx', 'typescript'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [createWorkletsPlugin(), react()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
}));
