/* global __dirname */
const { existsSync } = require('node:fs')
const { join } = require('node:path')

const ifSupplied = (name) =>
  existsSync(join(__dirname, name)) ? `./${name}` : undefined

/** The owner's files from the Firebase console, which turn Crashlytics on. */
module.exports = {
  android: ifSupplied('google-services.json'),
  ios: ifSupplied('GoogleService-Info.plist'),
}
