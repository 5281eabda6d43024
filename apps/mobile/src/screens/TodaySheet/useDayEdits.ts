import { may, mealNeed, type Need } from '@mess/shared/commands/access'
import type { TypedCall } from '@mess/shared/commands/registry'
import { servingOf, usualFill } from '@mess/shared/ledger/attendance'
import type { Books } from '@mess/shared/ledger/books'
import type { Day } from '@mess/shared/ledger/dates'
import { cellAt, usualOf } from '@mess/shared/ledger/meals'
import type { Member, Slot } from '@mess/shared/ledger/rows'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { problemIn, useProblemText } from '../../hooks/useProblemText'
import { tick } from '../../platform/haptics'
import { connection } from '../../store/connection'
import { callsFor, freshest } from './freshest'
import { stepped, type Direction } from './Stepper'

interface Outcome {
  date: Day
  text: string
  failed?: boolean
  undo?: (() => Promise<void>) | null
}

export interface DayEdits {
  outcome: Outcome | null
  canFill: boolean
  needFor(memberId: string): Need
  mayEdit(memberId: string): boolean
  fill(): Promise<void>
  fillDays(days: Day[]): Promise<void>
  step(member: Member, slot: Slot, direction: Direction): Promise<void>
  undo(): Promise<void>
}

/** One day's edits. The last one can be undone for as long as its day is on show. */
export const useDayEdits = (date: Day): DayEdits => {
  const { t } = useTranslation()
  const format = useFormat()
  const problemText = useProblemText()
  const { books, house, me, names, today } = useHouse()
  const [last, setLast] = useState<Outcome | null>(null)
  const queue = useRef(Promise.resolve())
  const outcome = last?.date === date ? last : null

  const needFor = (memberId: string) =>
    mealNeed(house, me, { memberId, date }, today)
  const mayEdit = (memberId: string) => may(house, me, needFor(memberId))
  const fillable = (from: Books) =>
    usualFill(from, date, today).filter(({ memberId }) => mayEdit(memberId))

  /** Each edit waits for the one before, so that it starts from that one's count. */
  const inTurn = (edit: () => Promise<void>): Promise<void> =>
    (queue.current = queue.current
      .then(edit)
      .catch((error) =>
        setLast({ date, text: problemText(problemIn(error)), failed: true }),
      ))

  const make = async (calls: TypedCall[], text: string) => {
    if (calls.length === 0) return
    const { undo } = await connection().engine.make(...calls)
    tick()
    setLast({ date, text, undo })
  }

  const fill = () =>
    inTurn(() => {
      const now = freshest(books)
      return make(callsFor(now, fillable(now), true), t('today.filled'))
    })

  // A command a day, since a month of a hostel is more than one may hold.
  const fillDays = (days: Day[]) =>
    inTurn(() => {
      const now = freshest(books)
      return make(
        days.flatMap((day) => callsFor(now, usualFill(now, day, today), true)),
        t('today.missed.filled', { count: days.length }),
      )
    })

  const step = (member: Member, slot: Slot, direction: Direction) =>
    inTurn(() => {
      const now = freshest(books)
      const at = { memberId: member.id, date, slot }
      const from = cellAt(now, at)?.count ?? usualOf(house, member, date)[slot]
      const size = Number.isInteger(servingOf(house, member, slot)) ? 1 : 0.5
      const count = stepped(from, direction * size)
      const text = t('today.changed', {
        meal: t(`common.slots.${slot}`),
        name: names[member.id],
        number: format.count(count),
      })
      return make(callsFor(now, [{ ...at, count }]), text)
    })

  const undo = () =>
    inTurn(async () => {
      await outcome?.undo?.()
      setLast(null)
    })

  return {
    outcome,
    needFor,
    mayEdit,
    canFill: fillable(books).length > 0,
    fill,
    fillDays,
    step,
    undo,
  }
}
