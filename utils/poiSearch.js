// Orders, filters and groups POIs for lists.
import { t } from '../locales';

const DIGIT_RUN_WIDTH = 12;

/** Lower-cases `text` and removes its accents. */
function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

// Pads digits so that "Pump 2" sorts before "Pump 10". Hermes runs Intl.Collator in native code,
// one call per comparison, which is too slow for thousands of POIs.
function buildSortKey(text) {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(DIGIT_RUN_WIDTH, '0'));
}

/** Returns an entry per POI, ordered by area and name. POIs without an area come last. */
export function buildSearchIndex(pois) {
  const typeNames = t('poiTypes');
  return pois
    .map((poi) => {
      const areaKey = poi.area ? buildSortKey(poi.area) : '\uffff';
      return {
        poi,
        areaKey,
        sortKey: `${areaKey}\n${buildSortKey(poi.name)}`,
        searchText: foldText(
          `${poi.name}\n${poi.area ?? ''}\n${poi.codeValue}\n${typeNames[poi.type]}`,
        ),
      };
    })
    .sort((first, second) =>
      first.sortKey < second.sortKey ? -1 : Number(first.sortKey > second.sortKey),
    );
}

/** Returns `[{ area, pois }]` for the entries of `searchIndex` that contain every word of `query`. */
export function searchPoisByArea(searchIndex, query) {
  const words = foldText(query).split(/\s+/);
  const groups = new Map();
  for (const { poi, areaKey, searchText } of searchIndex) {
    if (!words.every((word) => searchText.includes(word))) continue;
    if (!groups.has(areaKey))
      groups.set(areaKey, { area: poi.area ?? t('common.noArea'), pois: [] });
    groups.get(areaKey).pois.push(poi);
  }
  return [...groups.values()];
}
