import { act, render, screen } from '@testing-library/react-native'
import { Provider } from 'react-redux'
import { FormatContext, useHouseFormat } from '../src/hooks/useFormat'
import '../src/i18n'
import { SpendingPie } from '../src/screens/AnalysisScreen/SpendingPie'
import { TrendLine } from '../src/screens/AnalysisScreen/TrendLine'
import { DayBars } from '../src/screens/MemberStatsScreen/DayBars'
import { store } from '../src/store/store'

const Formatted = ({ children }) => (
  <FormatContext value={useHouseFormat()}>{children}</FormatContext>
)

test('the charts draw with the native SVG components', () => {
  const points = [
    { monthId: '2026-11', isFixed: true, rate: 4500, cost: 4720 },
    { monthId: '2026-12', isFixed: false, rate: null, cost: null },
  ]
  render(
    <Provider store={store}>
      <Formatted>
        <SpendingPie totals={{ bazar: 300, utilities: 100, specialMeals: 0 }} />
        <TrendLine points={points} />
        <DayBars monthId="2027-02" meals={{ '2027-02-01': 2.5 }} />
      </Formatted>
    </Provider>,
  )
  const layout = { width: 200, height: 100 }
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  )) {
    act(() => view.props.onLayout({ nativeEvent: { layout } }))
  }
  const paths = screen.UNSAFE_root.findAllByType('RNSVGPath')
  expect(paths).toHaveLength(2 + 2 + 28)
  expect(paths.map(({ props }) => props.d).join()).not.toContain('NaN')
  expect(screen.getByLabelText('Mon, Feb 1: 2.5 meals')).toBeOnTheScreen()
})
