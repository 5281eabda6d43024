import { headcountOn } from '@mess/shared/ledger/attendance'
import { ledgerOf, type ById } from '@mess/shared/ledger/books'
import { daysOf, type Day } from '@mess/shared/ledger/dates'
import { totalOfCells } from '@mess/shared/ledger/meals'
import { sumBy } from '@mess/shared/ledger/money'
import type { MealCell } from '@mess/shared/ledger/rows'
import { specialLabels } from '@mess/shared/ledger/specialDays'
import { useEffect, useMemo, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { usePendingIds } from '../../hooks/usePendingIds'
import { DayHeader } from './DayHeader'
import { Frame } from './Frame'
import { HomePill } from './HomePill'
import { CELL_HEIGHT, DAY_WIDTH, ROW_HEIGHT, type Scroller } from './layout'
import { MemberRow } from './MemberRow'
import { MonthTotal } from './MonthTotal'
import { NameCell } from './NameCell'
import { SpecialName, SpecialRow } from './SpecialRow'
import { useStyles } from './styles'
import type { CellActions } from './tiles'
import { useCellWords } from './useCellWords'
import type { IsLocked } from './useLocks'
import { useMemberIds } from './useMemberIds'
import { useViewport } from './useViewport'

interface GridProps extends CellActions {
  query: string
  isLocked: IsLocked
  onOpenDay?(date: Day): void
}

const NO_CELLS: ById<MealCell> = {}

const hasPending = (cells: ById<MealCell>, ids: ReadonlySet<string>): boolean =>
  ids.size > 0 && Object.values(cells).some((cell) => ids.has(cell.commandId))

export const Grid = ({
  query,
  onOpenDay,
  ...actions
}: GridProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const words = useCellWords()
  const pendingIds = usePendingIds()
  const view = useHouse()
  const { books, me, names, today, monthId, entryDay, isClosed } = view
  const memberIds = useMemberIds(view, query)
  const scroller = useRef<Scroller>(null)
  useEffect(() => void scroller.current?.toTop(), [query])

  const month = useMemo(() => daysOf(monthId), [monthId])
  const viewport = useViewport(month.length, month.indexOf(entryDay))
  const { from, to } = viewport.days
  const days = useMemo(() => month.slice(from, to), [month, from, to])

  const { meals, specialMeals } = ledgerOf(books, monthId)
  const total = useMemo(
    () => sumBy(Object.values(meals), totalOfCells),
    [meals],
  )
  const specials = specialLabels(specialMeals)
  const hasSpecials = !query && Object.keys(specials).length > 0
  const topOf = (index: number): number =>
    (hasSpecials ? CELL_HEIGHT : 0) + index * ROW_HEIGHT
  const rows = memberIds
    .slice(viewport.rows.from, viewport.rows.to)
    .map((id, offset) => ({
      id,
      top: topOf(viewport.rows.from + offset),
      name: names[id] ?? '',
      cells: meals[id] ?? NO_CELLS,
    }))
  const dates = useMemo(
    () =>
      days.map((date) => (
        <DayHeader
          key={date}
          date={date}
          isToday={date === today}
          isSpecial={date in specials}
          onOpen={onOpenDay}
          {...headcountOn(books, date)}
        />
      )),
    [books, days, today, specials, onOpenDay],
  )

  return (
    <>
      <Frame
        ref={scroller}
        bodyWidth={month.length * DAY_WIDTH}
        bodyHeight={topOf(memberIds.length)}
        startX={viewport.homeX}
        onScroll={viewport.onScroll}
        corner={<MonthTotal total={total} />}
        dates={<View style={styles.dates}>{dates}</View>}
        names={
          <>
            {hasSpecials && <SpecialName />}
            {rows.map(({ id, top, name, cells }) => (
              <NameCell
                key={id}
                top={top}
                name={name}
                isMe={id === me.id}
                total={totalOfCells(cells)}
              />
            ))}
          </>
        }
      >
        {hasSpecials && (
          <SpecialRow days={days} labels={specials} onOpen={onOpenDay} />
        )}
        {rows.map(({ id, ...row }) => (
          <MemberRow
            key={id}
            {...row}
            {...actions}
            memberId={id}
            days={days}
            words={words}
            isClosed={isClosed}
            pendingIds={
              hasPending(row.cells, pendingIds) ? pendingIds : undefined
            }
          />
        ))}
      </Frame>
      {memberIds.length === 0 && (
        <Text role="status" tone="muted" style={styles.nobody}>
          {t('today.nobodyFound')}
        </Text>
      )}
      {viewport.homeSide && (
        <HomePill
          label={
            entryDay === today
              ? t('meals.backToToday')
              : t('meals.backToDay', { day: format.day(entryDay) })
          }
          side={viewport.homeSide}
          onPress={() => scroller.current?.scrollTo(viewport.homeX)}
        />
      )}
    </>
  )
}
