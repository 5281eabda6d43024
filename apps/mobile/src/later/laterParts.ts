// All that Sign-in can be drawn without. In a browser it is one download,
// because Expo moves whatever two chunks share back into the first.
export * as field from '@mess/shared/commands/fields'
export { SyncEngine } from '@mess/shared/sync/engine'
export { SheetHost } from '../components/SheetHost'
export { SignedIn } from '../navigation/SignedIn'
export { phonePorts } from '../platform/ports'
