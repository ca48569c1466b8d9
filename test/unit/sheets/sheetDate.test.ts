import { parseSheetDate } from '@/core/sheets/sheetDate';

test.each([
  '2027-03-14',
  '2027/3/14',
  '14 Mar 2027',
  'March 14th, 2027',
  '14.3.2027',
  '3/14/2027',
  ' 14-MAR-2027 ',
])('"%s" is 14 March 2027', (text) => {
  expect(parseSheetDate(text)).toEqual({ ok: true, value: '2027-03-14' });
});

test('empty text is no date', () => {
  expect(parseSheetDate(' ')).toEqual({ ok: true, value: null });
});

test('an ambiguous date is refused with both readings', () => {
  expect(parseSheetDate('3/4/2027')).toEqual({
    ok: false,
    reason: 'Write 3 Apr 2027 or 4 Mar 2027',
  });
});

test.each(['2027-02-30', '14/3/27', 'soon', '2027-14-03', '0000:00:00'])(
  '"%s" is refused',
  (text) => {
    expect(parseSheetDate(text).ok).toBe(false);
  },
);
