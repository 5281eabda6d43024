import { mkdirSync, renameSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { addCompileHint } from './compileHint.js'
import { compressFiles } from './compress.js'
import { install } from './install.js'
import { readJson, ROOT, runExpo } from './run.js'
import { writeServiceWorker } from './serviceWorker.js'
import { whenStale } from './stale.js'

export const CLI = join(ROOT, 'dist', 'cli.js')
const WEB = join(ROOT, 'dist', 'web')

const COMMON_INPUTS = [
  'pnpm-lock.yaml',
  'tsconfig.base.json',
  'scripts/lib/build.js',
  'packages/shared/package.json',
  'packages/shared/src',
]

// The bundled CommonJS packages call `require`, which an ES module lacks.
const REQUIRE_SHIM = `import { createRequire as createBundleRequire } from 'node:module'
const require = createBundleRequire(import.meta.url)`

export const buildServer = () =>
  whenStale(
    {
      name: 'server',
      inputs: [...COMMON_INPUTS, 'package.json', 'services/api/src'],
      outputs: ['dist/cli.js'],
    },
    async () => {
      console.log('Building the server.')
      const esbuild = await import('esbuild')
      await esbuild.build({
        absWorkingDir: ROOT,
        entryPoints: ['services/api/src/cli.ts'],
        outfile: CLI,
        bundle: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        // The root's dependencies are the native modules, which can't be bundled.
        external: Object.keys(
          readJson(join(ROOT, 'package.json')).dependencies,
        ),
        banner: { js: REQUIRE_SHIM },
      })
      await esbuild.stop()
    },
  )

const buildWeb = () =>
  whenStale(
    {
      name: 'web',
      inputs: [
        ...COMMON_INPUTS,
        'scripts/lib/compileHint.js',
        'scripts/lib/compress.js',
        'scripts/lib/serviceWorker.js',
        ...[
          'app.config.ts',
          'assets',
          'babel.config.js',
          'index.ts',
          'metro.config.js',
          'package.json',
          'public',
          'src',
        ].map((path) => `apps/mobile/${path}`),
      ],
      outputs: ['dist/web/index.html'],
    },
    async () => {
      console.log('Building the web app. The first time takes about a minute.')
      // Built aside, so that a running server keeps its files until the end.
      const draft = join(ROOT, '.cache', `web-${process.pid}`)
      try {
        runExpo(['export', '--platform', 'web', '--output-dir', draft], {
          // The web app talks to the server that serves it.
          EXPO_PUBLIC_API_URL: undefined,
        })
        addCompileHint(draft)
        await writeServiceWorker(draft)
        await compressFiles(draft)
        mkdirSync(join(ROOT, 'dist'), { recursive: true })
        rmSync(WEB, { recursive: true, force: true })
        renameSync(draft, WEB)
      } finally {
        rmSync(draft, { recursive: true, force: true })
      }
    },
  )

/** Brings the packages and `dist/` up to date. */
export const build = async () => {
  await install()
  await buildServer()
  await buildWeb()
}
