import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** `.web.js` selects the browser implementation that a library publishes. The app has none. */
const EXTENSIONS = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** react-native-toast-message has JSX in its .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Reanimated's hooks take their dependencies from the closures that this Babel plugin records. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.(js|tsx?)$/, code: /react-native-reanimated|['"]worklet['"]/ },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const reactNativeGlobals = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: import.meta.dirname,
    publicDir: '../../src/assets/map',
    clearScreen: false,
    define: reactNativeGlobals,
    plugins: [workletsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define: reactNativeGlobals },
      },
    },
    build: {
      outDir: '../../out/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 8000,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: { host: '127.0.0.1', port: 5200 },
    preview: { host: '127.0.0.1' },
  };
});
