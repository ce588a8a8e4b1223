import path from 'node:path'

import { createLogger, createServer } from 'vite'

// `.web.js` is for the libraries' own browser files. Vigie has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json']

/** Serves the preview, and each of `backends` under its name, so that all share one origin. */
export async function startPreview({ port, backends }) {
  const proxy = {}
  for (const [name, target] of Object.entries(backends)) {
    proxy[`/${name}/`] = { target, ws: true, rewrite: url => url.slice(`/${name}`.length) }
  }

  const vite = await createServer({
    configFile: false,
    root: path.join(import.meta.dirname, 'preview'),
    cacheDir: path.join(import.meta.dirname, '../node_modules/.vite'),
    customLogger: createQuietLogger(),
    define: { __DEV__: true, global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    server: { host: '127.0.0.1', port, proxy, fs: { allow: ['../..'] } }
  })
  await vite.listen()

  return { url: vite.resolvedUrls.local[0], stop: () => vite.close() }
}

// Closing a tab resets its push socket, which Vite would report with a stack trace.
function createQuietLogger() {
  const logger = createLogger('error')
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('ws proxy')) logger.error(message, options)
    }
  }
}
