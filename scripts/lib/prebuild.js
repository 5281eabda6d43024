import { cpSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'
import { APP, ROOT, runExpo, StepError } from './run.js'

const COPY = join(ROOT, '.cache', 'prebuild')
const NOT_COPIED = ['.expo', 'android', 'ios', 'node_modules', 'src', 'test']

const SETTINGS = {
  APP_ID: 'org.example.meals',
  PUBLIC_URL: 'https://meals.example.org',
}

const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const INFO = 'ios/MealManager/Info.plist'
const ENTITLEMENTS = 'ios/MealManager/MealManager.entitlements'

const EXPECTED = [
  ['android/app/build.gradle', "applicationId 'org.example.meals'"],
  [MANIFEST, 'android:usesCleartextTraffic="true"'],
  [MANIFEST, 'android:host="meals.example.org"'],
  [MANIFEST, 'android:scheme="mealmanager"'],
  [INFO, 'NSAllowsLocalNetworking'],
  [INFO, 'NSLocalNetworkUsageDescription'],
  [ENTITLEMENTS, 'applinks:meals.example.org'],
]
const UNWANTED = [
  [INFO, 'NSFaceIDUsageDescription'],
  [ENTITLEMENTS, 'aps-environment'],
]

const holds = ([file, text]) =>
  readFileSync(join(COPY, file), 'utf8').includes(text)

/**
 * Generates the iOS and Android projects and reads them. It works on a copy,
 * since prebuild rewrites `package.json` and any native folders it finds.
 */
export const checkPrebuild = () => {
  rmSync(COPY, { recursive: true, force: true })
  try {
    for (const name of readdirSync(APP)) {
      if (NOT_COPIED.includes(name)) continue
      cpSync(join(APP, name), join(COPY, name), { recursive: true })
    }
    symlinkSync(
      join(APP, 'node_modules'),
      join(COPY, 'node_modules'),
      'junction',
    )
    runExpo(['prebuild', COPY, '--no-install'], { ...SETTINGS, CI: '1' })
    const faults = [
      ...EXPECTED.filter((line) => !holds(line)).map(
        ([file, text]) => `${file} lacks ${text}.`,
      ),
      ...UNWANTED.filter(holds).map(([file, text]) => `${file} has ${text}.`),
    ]
    if (faults.length) throw new StepError(faults.join('\n'))
  } finally {
    rmSync(COPY, { recursive: true, force: true })
  }
}
