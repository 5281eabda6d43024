import { build } from './steps.js'

// npm runs `prepare` to pack or to install from git. pnpm runs it in the middle
// of the install that a build begins with, where it must do nothing.
const { npm_lifecycle_event: event, npm_config_user_agent: agent } = process.env
if (event !== 'prepare' || !agent?.startsWith('pnpm')) build()
