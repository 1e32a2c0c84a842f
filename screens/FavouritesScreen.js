// The starred POIs of the open workspace, in the user's order.
import { useCallback } from 'react';
import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { SortablePoiList } from '../components/favourites/SortablePoiList';
import { Button, EmptyState, Screen } from '../components/kit';
import { useOpenPoi } from '../hooks/useOpenPoi';
import { t } from '../locales';
import { moveFavourite, selectFavouritePois, toggleFavourite } from '../store/favourites';
import { selectActiveWorkspace } from '../store/selectors';

export default function FavouritesScreen() {
  const dispatch = useDispatch();
  const openPoi = useOpenPoi();
  const workspace = useSelector(selectActiveWorkspace);
  const pois = useSelector(selectFavouritePois);
  const unstarPoi = useCallback((poi) => dispatch(toggleFavourite(poi.id)), [dispatch]);
  const movePoi = useCallback(
    (fromIndex, toIndex) => dispatch(moveFavourite(fromIndex, toIndex)),
    [dispatch],
  );

  return (
    <Screen isTab isScrollable={false} title={t('tabs.favourites')} subtitle={workspace?.name}>
      {pois.length === 0 ? (
        <EmptyState
          icon="star-outline"
          title={t('favourites.empty')}
          message={t('favourites.emptyHint')}
        >
          <Button
            variant="secondary"
            label={t('errors.goToBrowse')}
            onPress={() => router.navigate('/')}
          />
        </EmptyState>
      ) : (
        <SortablePoiList pois={pois} onOpen={openPoi} onUnstar={unstarPoi} onMove={movePoi} />
      )}
    </Screen>
  );
}
