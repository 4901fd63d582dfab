import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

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

const OFFLINE_SCREENS =
  /screens\/(teacher|cover|notifications|dashboard|auth|accounts\/Profile)/;

/** Lets the built app start with no network. The planning screens are left out, so that a teacher never downloads them. */
function serviceWorker(): Plugin[] {
  const scripts = new Set<string>();
  const findScripts: Plugin = {
    name: 'offline-scripts',
    generateBundle(_options, bundle) {
      const chunks = Object.values(bundle).filter(
        file => file.type === 'chunk',
      );
      for (const { fileName, isEntry, facadeModuleId } of chunks) {
        if (isEntry || facadeModuleId?.match(OFFLINE_SCREENS)) {
          scripts.add(fileName);
        }
      }
      for (const script of scripts) {
        const chunk = chunks.find(({ fileName }) => fileName === script);
        chunk?.imports.forEach(imported => scripts.add(imported));
      }
    },
  };
  const isKept = ({ url }: { url: string }) =>
    scripts.has(url) || !/^assets\/.*\.js$/.test(url);
  return [
    findScripts,
    ...VitePWA({
      strategies: 'injectManifest',
      srcDir: '.',
      filename: 'sw.ts',
      injectRegister: 'script-defer',
      injectManifest: {
        globPatterns: ['**/*.{html,js,css,svg,png,ttf,woff2}'],
        manifestTransforms: [files => ({ manifest: files.filter(isKept) })],
        rollupFormat: 'iife',
      },
      manifest: false,
    }),
  ];
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    // Reanimated reads this as it loads, and a browser has no `process`.
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: inProject('web'),
    publicDir: inProject('web/public'),
    plugins: [react(), worklets, serviceWorker()],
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
