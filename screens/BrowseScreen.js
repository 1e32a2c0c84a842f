// The searchable list of POIs, grouped by area.
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  Text,
} from '../components/kit';
import { PoiCard } from '../components/poi/PoiCard';
import { CONTENT_COLUMN } from '../constants/layout';
import { useOpenPoi } from '../hooks/useOpenPoi';
import { t } from '../locales';
import { selectCanEdit } from '../store/access';
import { selectFavouriteIds, toggleFavourite } from '../store/favourites';
import { selectActiveWorkspace, selectPoiSearchIndex } from '../store/selectors';
import { searchPoisByArea } from '../utils/poiSearch';

const openPoiEditor = () => router.push('/poi-editor');

// Keyed by index, so that a keystroke updates the mounted rows and does not replace them.
const getRowKey = (row, index) => String(index);

function buildRows(searchIndex, query) {
  return searchPoisByArea(searchIndex, query).flatMap(({ area, pois }) => [
    { area },
    ...pois.map((poi) => ({ poi })),
  ]);
}

function PoiList({ query }) {
  const dispatch = useDispatch();
  const openPoi = useOpenPoi();
  const searchIndex = useSelector(selectPoiSearchIndex);
  const favouriteIds = useSelector(selectFavouriteIds);
  const rows = useMemo(() => buildRows(searchIndex, query), [searchIndex, query]);
  const toggleStar = useCallback((poi) => dispatch(toggleFavourite(poi.id)), [dispatch]);

  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderRow({ item: { area, poi } }) {
    if (!poi) {
      return (
        <Text role="heading" aria-level={2} variant="noteStrong" color="faint" style={styles.area}>
          {area}
        </Text>
      );
    }
    return (
      <View style={styles.row}>
        <PoiCard
          poi={poi}
          isFavourite={favouriteIds.includes(poi.id)}
          onOpen={openPoi}
          onToggleFavourite={toggleStar}
        />
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('browse.noMatch', { query })}
        message={t('browse.noMatchHint')}
      />
    );
  }
  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ref={listRef}
      keyExtractor={getRowKey}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

function SearchablePoiList() {
  const [query, setQuery] = useState('');

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('browse.search')} value={query} onChangeText={setQuery} />
      </View>
      <PoiList query={query} />
    </>
  );
}

function EmptyWorkspace({ canEdit }) {
  return (
    <EmptyState
      icon="cube-outline"
      title={t('browse.empty')}
      message={!canEdit && t('browse.emptyForFloor')}
    >
      {canEdit && (
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('browse.import')}
          onPress={() => router.push('/import')}
        />
      )}
    </EmptyState>
  );
}

export default function BrowseScreen() {
  const workspace = useSelector(selectActiveWorkspace);
  const canEdit = useSelector(selectCanEdit);
  // The router leaves the tabs one render after the last workspace is deleted.
  if (!workspace) return null;

  const actions = (
    <>
      {workspace.isDemo && <Badge icon="flask-outline" label={t('browse.demoBadge')} />}
      {canEdit && (
        <IconButton icon="add-circle" size={36} label={t('browse.add')} onPress={openPoiEditor} />
      )}
    </>
  );
  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('tabs.index')}
      subtitle={workspace.name}
      actions={actions}
    >
      {workspace.pois.length === 0 ? (
        <EmptyWorkspace canEdit={canEdit} />
      ) : (
        <SearchablePoiList key={workspace.id} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingTop: 12, paddingBottom: 6 },
  list: { ...CONTENT_COLUMN, paddingTop: 0 },
  area: {
    paddingTop: 12,
    paddingBottom: 8,
    paddingLeft: 4,
    textTransform: 'uppercase',
    letterSpacing: 0.5,
  },
  row: { paddingBottom: 10 },
});
