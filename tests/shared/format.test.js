import {
  addMinutes,
  formatCents,
  formatDate,
  formatDuration,
  formatTimeAgo,
  getNextMonth,
  joinDetails,
  parseAmountToCents,
} from '../../src/shared/format';
import { i18n } from '../../src/shared/i18n';
import { NOW } from '../factories/account';

describe('parseAmountToCents', () => {
  it.each([
    ['588,30', 58830],
    ['5,50', 550],
    ['5.50', 550],
    ['5,5', 550],
    ['R$ 1.234,56', 123456],
    ['R$\u00a090 ', 9000],
    ['1,234.56', 123456],
    ['1.234', 123400],
    [',5', 50],
  ])('reads %p as %i cents', (text, expectedCents) => {
    expect(parseAmountToCents(text)).toBe(expectedCents);
  });

  it.each(['', ',', 'abc', '1,234', '0.500', '1.2.3', '-5', '5 5'])('refuses %p', (text) => {
    expect(parseAmountToCents(text)).toBeNull();
  });
});

it.each([
  [5, 'R$\u00a00,05'],
  [123456789, 'R$\u00a01.234.567,89'],
  [-550, '−R$\u00a05,50'],
])('formatCents writes %i as %p', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});

describe('formatDate in Portuguese', () => {
  beforeEach(() => i18n.changeLanguage('pt'));
  afterEach(() => i18n.changeLanguage('en'));

  it('keeps the accent in the abbreviation of Saturday', () => {
    expect(formatDate('2027-01-16', 'shortWeekday')).toBe('Sáb');
  });

  it.each([
    ['2026-12-01', '1º de dezembro'],
    ['2026-12-21', '21 de dezembro'],
  ])('writes %s as %p', (day, expectedText) => {
    expect(formatDate(day, 'long')).toBe(expectedText);
  });
});

it.each([
  [30, '30\u00a0min'],
  [60, '1\u00a0h'],
  [65, '1\u00a0h\u00a005'],
])('formatDuration writes %i minutes as %p', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

it.each([
  ['2027-01-12T09:32:00-03:00', '9\u00a0min\u00a0ago'],
  ['2027-01-12T08:00:00-03:00', '08:00'],
  ['2027-01-11T23:30:00-03:00', 'Yesterday, 23:30'],
])('formatTimeAgo writes %s in office time as %p', (timestamp, expectedText) => {
  expect(formatTimeAgo(timestamp, NOW)).toBe(expectedText);
});

it('addMinutes keeps the UTC offset across midnight', () => {
  expect(addMinutes('2027-01-31T23:30:00-03:00', 60)).toBe('2027-02-01T00:30:00-03:00');
});

it.each([
  ['2026-12', '2027-01'],
  ['2027-02', '2027-03'],
])('getNextMonth of %s is %s', (month, expectedMonth) => {
  expect(getNextMonth(month)).toBe(expectedMonth);
});

it('joinDetails allows no line break before a dot', () => {
  expect(joinDetails('TV', 'Video')).toBe('TV\u00a0· Video');
});
