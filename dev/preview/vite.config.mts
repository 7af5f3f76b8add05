import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

// The libraries' own web builds come first.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../build/vite-cache'),
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwindcss(resolvePath('../../tailwind.config.js'))] } },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: { rolldownOptions: { moduleTypes } },
  server: {
    port: 5173,
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));
