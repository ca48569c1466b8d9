import { siblingName } from '@/core/pictures/siblingName';

test.each([
  ['House', 2, 'House, page 2'],
  ['House, page 2', 3, 'House, page 3'],
  ['Cells', null, 'Cells 2'],
  ['Slide 009', null, 'Slide 010'],
  ['Survey 2027', null, 'Survey 2027 2'],
  ['x'.repeat(60), 12, `${'x'.repeat(51)}, page 12`],
])('the sibling of %s', (name, number, expected) => {
  expect(siblingName(name, number)).toBe(expected);
});
