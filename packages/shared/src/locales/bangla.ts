import analysis from './bn/analysis.json'
import auth from './bn/auth.json'
import balances from './bn/balances.json'
import bazar from './bn/bazar.json'
import clock from './bn/clock.json'
import common from './bn/common.json'
import costs from './bn/costs.json'
import crash from './bn/crash.json'
import dashboard from './bn/dashboard.json'
import errors from './bn/errors.json'
import history from './bn/history.json'
import housemates from './bn/housemates.json'
import houses from './bn/houses.json'
import meals from './bn/meals.json'
import money from './bn/money.json'
import months from './bn/months.json'
import notices from './bn/notices.json'
import people from './bn/people.json'
import plan from './bn/plan.json'
import premium from './bn/premium.json'
import problems from './bn/problems.json'
import reminders from './bn/reminders.json'
import report from './bn/report.json'
import settings from './bn/settings.json'
import statement from './bn/statement.json'
import sync from './bn/sync.json'
import today from './bn/today.json'

export const bangla = {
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
