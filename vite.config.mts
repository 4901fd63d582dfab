import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const inProject = (path: string) => join(import.meta.dirname, path);

const SOURCE = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...SOURCE.map(end => `.web${end}`), ...SOURCE, '.json'];

/** Reanimated learns what a worklet reads from Babel, which is too slow to run on every file. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: inProject('web'),
    publicDir: inProject('web/public'),
    plugins: [react(), worklets],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    build: {
      outDir: inProject('dist/web'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 1500,
    },
  };
});
