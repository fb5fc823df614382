import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const require = createRequire(import.meta.url);

const API_URL = process.env.PUBLIC_URL ?? `http://localhost:${process.env.PORT ?? 3000}`;

/** Libraries ship their own `.web.js` files. This project has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Serves the files that tesseract.js would otherwise load from a CDN, under `/tesseract/`. */
function serveTesseractFiles(): Plugin {
  const specifiers = [
    'tesseract.js/dist/worker.min.js',
    'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    '@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz',
  ];
  return {
    name: 'serve-tesseract-files',
    configureServer({ middlewares }) {
      for (const specifier of specifiers) {
        middlewares.use(`/tesseract/${basename(specifier)}`, (_request, response) => {
          if (specifier.endsWith('.js')) response.setHeader('content-type', 'text/javascript');
          createReadStream(require.resolve(specifier)).pipe(response);
        });
      }
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [serveTesseractFiles()],
  server: { host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? 5173), strictPort: true },
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    PREVIEW_API_URL: JSON.stringify(API_URL),
  },
  // React Native's tsconfig leaves JSX for Babel to transform.
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
});
