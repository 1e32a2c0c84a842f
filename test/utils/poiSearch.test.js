import { buildSearchIndex, searchPoisByArea } from '../../utils/poiSearch';
import { buildPoi } from '../support/builders';

const searchIndex = buildSearchIndex([
  buildPoi({ name: 'Loose valve', area: undefined, codeValue: 'V-7' }),
  buildPoi({ name: 'Pump 10', area: 'utilities', codeValue: 'P-10' }),
  buildPoi({ name: 'Pump 2', area: 'Utilities', codeValue: 'P-2' }),
  buildPoi({ name: 'Füller', area: 'Bottling', codeValue: 'F-1' }),
]);

function searchNames(query) {
  return searchPoisByArea(searchIndex, query).map(({ area, pois }) => [
    area,
    ...pois.map((poi) => poi.name),
  ]);
}

test('POIs are grouped by area in natural order, with those of no area last', () => {
  expect(searchNames('')).toEqual([
    ['Bottling', 'Füller'],
    ['Utilities', 'Pump 2', 'Pump 10'],
    ['No area', 'Loose valve'],
  ]);
});

test('every word of the query must match, in any field', () => {
  expect(searchNames(' util  10 ')).toEqual([['utilities', 'Pump 10']]);
});

test('a code finds its POI', () => {
  expect(searchNames('v-7')).toEqual([['No area', 'Loose valve']]);
});
