import type { Books, ById } from '@mess/shared/ledger/books'
import { nearestDayIn, type Day, type MonthId } from '@mess/shared/ledger/dates'
import { takesEntries, todayIn } from '@mess/shared/ledger/months'
import { distinctNames, memberOfUser } from '@mess/shared/ledger/roster'
import type { House, Member } from '@mess/shared/ledger/rows'
import { useEffect, useReducer, useState } from 'react'
import { connection } from '../store/connection'
import { useAppSelector, type State } from '../store/store'

export interface HouseView {
  /** Confirmed rows with the outbox replayed. */
  books: Books
  house: House
  me: Member
  /** Names by member id, with same-named people told apart. */
  names: ById<string>
  /** Today in the house's time zone. */
  today: Day
  /** The month on show: the open one, unless another was chosen in History. */
  monthId: MonthId
  isClosed: boolean
  /** The day that a new entry starts on: today, or that month's nearest day. */
  entryDay: Day
}

const CLOCK_TICK_MS = 30_000

/** The open house and the user's row in it; null while either is missing. */
export const selectMe = ({ sync, account }: State): Member | null =>
  (sync.books &&
    account.session &&
    sync.houseId === account.houseId &&
    memberOfUser(sync.books, account.session.user.id)) ||
  null

const selectBooks = ({ sync }: State): Books | null => sync.books

/** An open sheet outlives its house by a frame, and draws that frame as it was. */
const keepLast = (last: unknown, next: unknown): boolean =>
  next === last || next === null

/** For the screens of a house, which are only shown while its books are there. */
export const useHouse = (): HouseView => {
  const [engine] = useState(() => connection().engine)
  const books = useAppSelector(selectBooks, keepLast) as Books
  const me = useAppSelector(selectMe, keepLast) as Member
  const { house } = books
  const today = todayIn(house, engine.now())
  const [, redraw] = useReducer((count: number) => count + 1, 0)

  useEffect(() => {
    const timer = setInterval(() => {
      if (todayIn(house, engine.now()) !== today) redraw()
    }, CLOCK_TICK_MS)
    return () => clearInterval(timer)
  }, [engine, house, today])

  const viewed = useAppSelector((state) => state.ui.monthId)
  const canView =
    viewed && (books.ledgers[viewed] || takesEntries(house, viewed, today))
  const monthId = canView ? viewed : house.currentMonthId
  const isClosed = monthId < house.currentMonthId
  const entryDay = nearestDayIn(monthId, today)
  return {
    books,
    house,
    me,
    names: distinctNames(books.members),
    today,
    monthId,
    isClosed,
    entryDay,
  }
}
