import { numberBlocks } from '../numberBlocks';

const buildNumberedBlock = level => ({ type: 'numbered_paragraph', level });

test('numbers continue across a heading', () => {
  expect(numberBlocks([buildNumberedBlock(0), { type: 'heading' }, buildNumberedBlock(0)])).toEqual(
    ['1.', null, '2.'],
  );
});

test.each([
  [[0, 1, 2, 2, 1, 0, 1], '1. (a) (i) (ii) (b) 2. (a)'],
  [[1, 0], '(a) 2.'],
])('the levels %j print as %s', (levels, expectedMarkers) => {
  expect(numberBlocks(levels.map(buildNumberedBlock)).join(' ')).toBe(expectedMarkers);
});

test.each([
  [27, 1, '(aa)'],
  [49, 2, '(xlix)'],
])('item %i of level %i prints as %s', (count, level, expectedMarker) => {
  expect(numberBlocks(Array(count).fill(buildNumberedBlock(level))).at(-1)).toBe(expectedMarker);
});
