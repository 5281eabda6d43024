import { describe, expect, it } from 'vitest'
import { csvFileName, csvText, monthCsv } from '../src/ledger/csv'
import words from '../src/locales/en/statement.json'
import { booksFor, MONTH } from './support/books'

describe('a cell', () => {
  it.each([
    ['=1+1', "'=1+1"],
    [' +1', "' +1"],
    ['-200', "'-200"],
    ['@home', "'@home"],
    ['a;=1', '"a;=1"'],
    ['5" pan', '"5"" pan"'],
    ['two\nlines', '"two\nlines"'],
    [{ money: -20_000 }, '-200'],
    [{ money: 125_050 }, '1250.50'],
    [1.5, '1.5'],
    [null, ''],
  ])('%j is written as %j', (cell, text) => {
    expect(csvText([[cell]])).toBe(`\uFEFF${text}\r\n`)
  })
})

describe('a month', () => {
  it('has balances, meals and every money entry, without the trash', () => {
    const items = [
      { name: '=1+1' },
      { name: 'চাল, ডাল', price: 9950 },
      { name: '<b>rice</b>' },
    ]
    const books = booksFor({
      meals: [
        { day: 2, count: 4 },
        { count: 0.5, memberId: 'B', slot: 'breakfast' },
        { day: 3, count: null },
      ],
      bazar: [
        { amount: 30_000, items },
        { amount: 1, deleted: true },
      ],
      deposits: [
        { memberId: 'B', amount: 10_000 },
        { memberId: 'B', amount: 2500, kind: 'refund', note: 'Change' },
      ],
      utilities: [
        { name: 'Gas', amount: 10_000 },
        { name: 'Cook', amount: 5, deleted: true },
      ],
      specialMeals: [
        {
          label: 'Feast',
          totalCost: 9000,
          participants: [
            { memberId: 'A', portions: 1 },
            { memberId: 'C', portions: 0.5 },
          ],
        },
      ],
    })
    expect(monthCsv(books, MONTH, words.csv).split('\r\n')).toEqual([
      '\uFEFFHouse,মেস ৩বি',
      'Month,2027-03',
      'Currency,৳',
      'Meal rate,50',
      'Break-even rate,66.67',
      'Meal surplus,-75',
      'House balance,-415',
      'Opening cash,0',
      'Cash corrections,0',
      'Cash in hand,-415',
      '',
      'Balances',
      'Member,Meals,Deposits,Meal cost,Utility share,Special share,Balance',
      'A,4,0,200,33.34,60,-293.34',
      'B,0.5,75,25,33.33,0,16.67',
      'C,0,0,0,33.33,30,-63.33',
      'Total,4.5,75,225,100,90,-340',
      '',
      'Meals',
      'Date,Member,Breakfast,Lunch,Dinner,Total',
      '2027-03-01,B,0.5,,,0.5',
      '2027-03-02,A,,4,,4',
      '',
      'Receipts',
      'Date,Shopper,Paid from,Amount,Item 1,Price 1,Item 2,Price 2,Item 3,Price 3',
      `2027-03-01,A,House fund,300,'=1+1,,"চাল, ডাল",99.50,<b>rice</b>,`,
      '',
      'Deposits',
      'Date,Member,Kind,Amount,Note',
      '2027-03-01,B,Cash,100,',
      '2027-03-01,B,Refund,-25,Change',
      '',
      'Utilities',
      'Date,Name,Amount',
      '2027-03-01,Gas,100',
      '',
      'Special meals',
      'Date,Name,Member,Portions,Share',
      '2027-03-01,Feast,A,1,60',
      '2027-03-01,Feast,C,0.5,30',
      '',
    ])
  })

  it.each([
    ['মেস ৩বি', 'মেস-৩বি-2027-03.csv'],
    ['../Flat #3/B?', 'Flat-3-B-2027-03.csv'],
    ['***', '2027-03.csv'],
  ])('of %s is saved as %s', (house, file) => {
    expect(csvFileName(house, MONTH)).toBe(file)
  })
})
