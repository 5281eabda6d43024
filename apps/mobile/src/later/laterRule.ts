import { checkBy, type Check } from '../components/FormField'
import { needLaterParts } from './load'

/** A shared schema for a form that is drawn before the schemas have loaded. */
export const laterRule =
  (name: 'name' | 'email' | 'password'): Check =>
  async (text) =>
    checkBy((await needLaterParts()).field[name])(text)
