import { shortName } from '../src/components/shortName'

test('long names that start alike are told apart in the grid', () => {
  expect(shortName('Mohammad Abdur Rahman Chowdhury')).toBe('M.A.R. Chowdhury')
  expect(shortName('Mohammad Abdur Rahim')).toBe('Mohammad Abdur Rahim')
  expect(shortName('Mohammad Abdullah Rahman (2)')).toBe('M.A. Rahman (2)')
  expect(shortName('মোহাম্মদ আব্দুর রহমান চৌধুরী')).toBe('মো.আ.র. চৌধুরী')
  expect(shortName('Rafi Ahmed')).toBe('Rafi Ahmed')
})
