// A searchable list for choosing POIs: all that are listed, an area, or one at a time.
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, GAP } from '../../constants/layout';
import { t } from '../../locales';
import { searchPoisByArea } from '../../utils/poiSearch';
import { SearchField, Text } from '../kit';
import { CheckRow } from './CheckRow';

/** Each row holds the `pois` that it selects. */
function buildRows(groups) {
  if (groups.length === 0) return [];
  return [
    { id: 'all', title: t('codeSheet.selectAll'), pois: groups.flatMap(({ pois }) => pois) },
    ...groups.flatMap(({ area, pois }) => [
      { id: `area-${pois[0].id}`, title: area, label: t('codeSheet.selectArea', { area }), pois },
      ...pois.map((poi) => ({
        id: poi.id,
        title: poi.name,
        label: `${poi.name}, ${poi.codeValue}`,
        codeValue: poi.codeValue,
        pois: [poi],
      })),
    ]),
  ];
}

function getCheckedState(pois, selectedIds) {
  const isSelected = (poi) => selectedIds.has(poi.id);
  if (pois.every(isSelected)) return true;
  return pois.some(isSelected) ? 'mixed' : false;
}

/** `selectedIds` is a Set, and `onChange` receives the next one. `header` scrolls with the list. */
export function PoiChecklist({ searchIndex, selectedIds, header, onChange }) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(
    () => buildRows(searchPoisByArea(searchIndex, deferredQuery)),
    [searchIndex, deferredQuery],
  );

  function setSelected(pois, isSelected) {
    const nextIds = new Set(selectedIds);
    for (const { id } of pois) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    onChange(nextIds);
  }

  function renderRow({ item: { title, label, codeValue, pois } }) {
    const checked = getCheckedState(pois, selectedIds);
    return (
      <CheckRow
        title={title}
        label={label}
        codeValue={codeValue}
        checked={checked}
        onPress={() => setSelected(pois, checked !== true)}
      />
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SearchField label={t('browse.search')} value={query} onChangeText={setQuery} />
        </View>
      }
      ListEmptyComponent={
        <Text color="supporting" style={styles.noMatch}>
          {t('browse.noMatch', { query: deferredQuery })}
        </Text>
      }
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_COLUMN}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: 4 },
  noMatch: { padding: 24, textAlign: 'center' },
});
