import auth from './en/auth.json'
import balances from './en/balances.json'
import bazar from './en/bazar.json'
import common from './en/common.json'
import dashboard from './en/dashboard.json'
import errors from './en/errors.json'
import history from './en/history.json'
import housemates from './en/housemates.json'
import houses from './en/houses.json'
import meals from './en/meals.json'
import money from './en/money.json'
import months from './en/months.json'
import people from './en/people.json'
import settings from './en/settings.json'
import statement from './en/statement.json'
import sync from './en/sync.json'
import today from './en/today.json'

export const english = {
  auth,
  balances,
  bazar,
  common,
  dashboard,
  errors,
  history,
  housemates,
  houses,
  meals,
  money,
  months,
  people,
  settings,
  statement,
  sync,
  today,
}
