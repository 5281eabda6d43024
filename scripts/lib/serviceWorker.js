import { join } from 'node:path'
import { StepError } from './run.js'

/** The addresses that the server answers with the app. All others are its API. */
const APP_PATHS = [
  /^\/(\?|$)/,
  /^\/app([/?]|$)/,
  /^\/join\//,
  /^\/reset([/?]|$)/,
]

/** Writes `sw.js`, which keeps every file of the web export for use offline. */
export const writeServiceWorker = async (folder) => {
  const { generateSW } = await import('workbox-build')
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    // Fonts lie under node_modules/.pnpm, which the defaults pass over.
    globPatterns: ['**/*', '**/.pnpm/**/*'],
    globIgnores: ['metadata.json', '**/*.{br,gz,map}'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][\da-f]{32}(@\dx)?\.\w+$/,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: APP_PATHS,
    // An open page has its scripts already, and runs on undisturbed.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  })
  if (warnings.length) throw new StepError(warnings.join('\n'))
}
