import { outlineOf } from '@/components/charts/geometry';

test('a crowded line keeps its ends, its peaks and its dips, and a roomy one every point', () => {
  const values = [5n, 6n, 90n, 7n, -40n, 8n, 9n];
  const spaced = (step) => values.map((_, index) => index * step);
  expect(outlineOf(spaced(0.4), values)).toEqual([0, 2, 4, 6]);
  expect(outlineOf(spaced(3), values)).toEqual([...values.keys()]);
});
