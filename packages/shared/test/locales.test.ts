import { readdirSync } from 'node:fs'
import { describe, expect, test } from 'vitest'
import { bangla } from '../src/locales/bangla'
import { partOfDay, timeInZone } from '../src/locales/clock'
import { english } from '../src/locales/english'
import { LANGUAGES, preferredLanguage } from '../src/locales/languages'

const flatten = (words, path = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  )

const PLURAL = /_(one|other)$/
const PLACEHOLDER = /{{.*?}}/g
const WORDS = { en: english, bn: bangla }
const source = new Map<string, string>(flatten(english))

describe.each(LANGUAGES)('%s', (language) => {
  const texts = new Map<string, string>(flatten(WORDS[language]))

  test('loads every file of its folder', () => {
    const files = readdirSync(
      new URL(`../src/locales/${language}`, import.meta.url),
    )
    const loaded = Object.keys(WORDS[language]).map((area) => `${area}.json`)
    expect(loaded.sort()).toEqual(files.sort())
  })

  test('has every key of English in each of its plural forms, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories
    const wanted = new Set(
      [...source.keys()].flatMap((key) =>
        PLURAL.test(key)
          ? forms.map((form) => key.replace(PLURAL, `_${form}`))
          : key,
      ),
    )
    expect({
      missing: [...wanted].filter((key) => !texts.get(key)?.trim()),
      extra: [...texts.keys()].filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], extra: [] })
  })
})

test('Bangla fills in the same placeholders as English', () => {
  const placeholders = (text = '') => String(text.match(PLACEHOLDER)?.sort())
  const unlike = flatten(bangla).filter(
    ([key, text]) => placeholders(text) !== placeholders(source.get(key)),
  )
  expect(unlike).toEqual([])
})

test('Bangla holds no English word or digit but what has to be typed', () => {
  const LITERAL = /\S*example\.com|npm start -- --lan|CSV/g
  const leaks = flatten(bangla).filter(([, text]) =>
    /[A-Za-z\d]/.test(text.replace(PLACEHOLDER, '').replace(LITERAL, '')),
  )
  expect(leaks).toEqual([])
})

test.each([
  [['bn-BD', 'en-US'], 'bn'],
  [['en-GB', 'bn'], 'en'],
  [['hi-IN', 'bn-IN'], 'bn'],
  [['fr'], 'en'],
  [[], 'en'],
])('a device that reads %j gets %s', (tags, language) => {
  expect(preferredLanguage(tags)).toBe(language)
})

test('each hour is AM or PM in English, and a part of the day in Bangla', () => {
  const hours = Array.from({ length: 24 }, (_, hour) => hour)
  expect(hours.map((hour) => english.clock[partOfDay(hour)].slice(-2))).toEqual(
    hours.map((hour) => (hour < 12 ? 'AM' : 'PM')),
  )
  expect(
    [0, 5, 7, 13, 17, 19, 23].map(
      (hour) => bangla.clock[partOfDay(hour)].split(' ')[0],
    ),
  ).toEqual(['রাত', 'ভোর', 'সকাল', 'দুপুর', 'বিকেল', 'সন্ধ্যা', 'রাত'])
})

test('the hour after midnight in Dhaka is 00', () => {
  expect(timeInZone('2025-02-28T18:05:00.000Z', 'Asia/Dhaka')).toBe('00:05')
})
