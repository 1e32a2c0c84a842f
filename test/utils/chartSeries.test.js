import { groupByUnit, partitionDrawable } from '../../utils/chartSeries';

test('a pie draws only non-negative numbers, and names why it leaves out the rest', () => {
  const seriesList = [4, 0, '6', -1, 'Idle', true, null].map((value) => ({ tile: { value } }));
  const { drawable, excluded } = partitionDrawable(seriesList, { allowsNegative: false });
  expect(drawable.map((series) => series.amount)).toEqual([4, 0, 6]);
  expect(excluded.map((series) => series.reason)).toEqual([
    'negative',
    'notNumeric',
    'notNumeric',
    'noValue',
  ]);
});

test('series share a scale only when they share a unit', () => {
  const seriesList = [
    { point: { unit: 'bar' } },
    { point: {} },
    { point: { unit: 'bar' } },
    { point: {}, isBoolean: true },
  ];
  expect(groupByUnit(seriesList).map((group) => group.seriesList.length)).toEqual([2, 1, 1]);
});
