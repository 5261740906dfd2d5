import { parseCsv } from './parse-csv';

it.each([',', ';', '\t', '|'])('splits cells at %j', (delimiter) => {
  expect(parseCsv('Item_Cost\nFerry_40\n'.replaceAll('_', delimiter))).toEqual([
    ['Item', 'Cost'],
    ['Ferry', '40'],
  ]);
});

it('keeps decimal commas in a table with semicolons', () => {
  expect(parseCsv('1,5;2,5\n3,5;4,5')).toEqual([
    ['1,5', '2,5'],
    ['3,5', '4,5'],
  ]);
});

it('finds the delimiter under a title', () => {
  expect(parseCsv('Budget, 2026\n\nItem;Cost\nFerry;40')).toEqual([
    ['Budget, 2026'],
    ['Item', 'Cost'],
    ['Ferry', '40'],
  ]);
});

it("follows Excel's delimiter line", () => {
  expect(parseCsv('sep=;\na,b;c')).toEqual([['a,b', 'c']]);
});

it('keeps delimiters, quotes and line breaks inside quoted cells', () => {
  expect(parseCsv('"a, b","say ""hi""\nagain"')).toEqual([['a, b', 'say "hi"\nagain']]);
});
