import analysis from './en/analysis.json'
import auth from './en/auth.json'
import balances from './en/balances.json'
import bazar from './en/bazar.json'
import clock from './en/clock.json'
import common from './en/common.json'
import costs from './en/costs.json'
import crash from './en/crash.json'
import dashboard from './en/dashboard.json'
import errors from './en/errors.json'
import history from './en/history.json'
import housemates from './en/housemates.json'
import houses from './en/houses.json'
import meals from './en/meals.json'
import money from './en/money.json'
import months from './en/months.json'
import notices from './en/notices.json'
import people from './en/people.json'
import plan from './en/plan.json'
import premium from './en/premium.json'
import problems from './en/problems.json'
import reminders from './en/reminders.json'
import report from './en/report.json'
import settings from './en/settings.json'
import statement from './en/statement.json'
import sync from './en/sync.json'
import today from './en/today.json'

export const english = {
  analysis,
  auth,
  balances,
  bazar,
  clock,
  common,
  costs,
  crash,
  dashboard,
  errors,
  history,
  housemates,
  houses,
  meals,
  money,
  months,
  notices,
  people,
  plan,
  premium,
  problems,
  reminders,
  report,
  settings,
  statement,
  sync,
  today,
}
