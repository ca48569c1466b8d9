import { findPageTitle } from '@/core/sheets/findPageTitle';
import { createPageEntry, searchPages } from '@/core/sheets/searchPages';

const createLine = (text: string, x: number, y: number, fontSize: number) => ({
  text,
  box: { minX: x, minY: y, maxX: x + Math.max(1, text.length / 2) * fontSize, maxY: y + fontSize },
});

const DRAWING_TEXT = [
  createLine('GENERAL PLAN NOTES', 100, 50, 30),
  createLine('PRELIMINARY', 600, 500, 120),
  createLine('KITCHEN', 400, 400, 12),
  createLine('Riverside Clinic', 1750, 900, 30),
];

describe('the title of a page', () => {
  test('is the wrapped title and the number in its title block', () => {
    const titleBlock = [
      createLine('FIRST FLOOR', 1800, 1200, 16),
      createLine('FINISH PLAN - AREA', 1800, 1220, 16),
      createLine('B', 1800, 1240, 16),
      createLine('A-601', 1850, 1300, 40),
    ];
    expect(findPageTitle([...DRAWING_TEXT, ...titleBlock])).toBe(
      'A-601 FIRST FLOOR FINISH PLAN - AREA B',
    );
  });

  test('omits a scale on the same line', () => {
    expect(findPageTitle([createLine('Ground floor plan, scale 1:100', 0, 0, 12)])).toBe(
      'Ground floor plan',
    );
  });

  test('omits an imperial scale that has no caption', () => {
    expect(findPageTitle([createLine(`Roof plan 1/4" = 1'-0"`, 0, 0, 12)])).toBe('Roof plan');
  });

  test.each(['RZUT PARTERU', '１階 平面詳細図', '6th floor'])(
    'is "%s" rather than a larger project name',
    (title) => {
      const lines = [createLine('Riverside Clinic', 0, 0, 18), createLine(title, 0, 500, 12)];
      expect(findPageTitle(lines)).toBe(title);
    },
  );

  test('is null if the page has only the names of rooms', () => {
    const names = ['Garage', 'Kitchen', 'Bedroom', 'Balcony'];
    expect(findPageTitle(names.map((name, row) => createLine(name, 0, 100 * row, 12)))).toBeNull();
  });

  test('is null for a scan', () => {
    expect(findPageTitle([])).toBeNull();
  });
});

describe('a search', () => {
  const entries = [
    ['Cover sheet', 'A-601 Finish plan'],
    ['Plan of finishes', 'Café'],
    ['Finish plan', 'Carpet CPT-1'],
    ['Roof plan', 'Paint finish'],
  ].map(([title, note], index) =>
    createPageEntry(index + 1, [createLine(title, 0, 0, 30), createLine(note, 0, 100, 8)]),
  );

  test('lists matches in a title before those in other text', () => {
    expect(searchPages(entries, 'finish plan')).toEqual([3, 2, 1]);
  });

  test('withholds loose matches while pages are unread', () => {
    expect(searchPages(entries, 'paint roof', 40)).toEqual([]);
  });

  test.each([
    ['cafe', [2]],
    ['cpt1', [3]],
    ['paint roof', [4]],
    ['basement', []],
  ])('for "%s" finds %j', (query, expected) => {
    expect(searchPages(entries, query)).toEqual(expected);
  });
});
