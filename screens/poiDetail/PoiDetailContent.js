// The header and the Data and Info tabs of POI Detail. `footer` holds the recorder's controls.
import { useState } from 'react';
import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, Screen, SegmentedControl } from '../../components/kit';
import { StarButton } from '../../components/poi/StarButton';
import { t } from '../../locales';
import { selectCanEdit } from '../../store/access';
import { selectFavouriteIds, toggleFavourite } from '../../store/favourites';
import { describePoi } from '../../utils/poiText';
import InfoTab from './InfoTab';

export default function PoiDetailContent({ poi, footer }) {
  const dispatch = useDispatch();
  const canEdit = useSelector(selectCanEdit);
  const isFavourite = useSelector((state) => selectFavouriteIds(state).includes(poi.id));
  const [tab, setTab] = useState('data');

  const actions = (
    <>
      <StarButton
        poi={poi}
        isFavourite={isFavourite}
        onPress={() => dispatch(toggleFavourite(poi.id))}
      />
      {canEdit && (
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => router.push({ pathname: '/poi-editor', params: { poiId: poi.id } })}
        />
      )}
    </>
  );
  const tabs = [
    { value: 'data', label: t('poiDetail.dataTab') },
    { value: 'info', label: t('poiDetail.infoTab') },
  ];
  return (
    <Screen title={poi.name} subtitle={describePoi(poi)} actions={actions} footer={footer}>
      <SegmentedControl isTabList options={tabs} value={tab} onChange={setTab} />
      {tab === 'info' && <InfoTab poi={poi} />}
    </Screen>
  );
}
