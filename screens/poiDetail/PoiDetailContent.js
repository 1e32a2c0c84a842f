// The header and the Data and Info tabs of POI Detail. `footer` holds the recorder's controls.
import { useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { router } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, Screen, SegmentedControl } from '../../components/kit';
import { ProblemList } from '../../components/live/ProblemList';
import { StatusSummary } from '../../components/live/StatusSummary';
import { StarButton } from '../../components/poi/StarButton';
import { CONTENT_COLUMN, GAP, GUTTER } from '../../constants/layout';
import { PoiSessionContext } from '../../contexts/PoiSessionContext';
import { usePoiSession } from '../../hooks/usePoiSession';
import { t } from '../../locales';
import { selectCanEdit } from '../../store/access';
import { selectFavouriteIds, toggleFavourite } from '../../store/favourites';
import { describePoi } from '../../utils/poiText';
import DataTab from './DataTab';
import InfoTab from './InfoTab';

const MIN_WIDE_WIDTH = 560;

const openConnections = () => router.push('/connections');

function HeaderActions({ poi, canEdit }) {
  const dispatch = useDispatch();
  const isFavourite = useSelector((state) => selectFavouriteIds(state).includes(poi.id));
  const openEditor = () => router.push({ pathname: '/poi-editor', params: { poiId: poi.id } });
  return (
    <>
      <StarButton
        poi={poi}
        isFavourite={isFavourite}
        onPress={() => dispatch(toggleFavourite(poi.id))}
      />
      {canEdit && (
        <IconButton icon="create-outline" label={t('common.edit')} onPress={openEditor} />
      )}
    </>
  );
}

export default function PoiDetailContent({ poi, footer }) {
  const session = usePoiSession(poi);
  const canEdit = useSelector(selectCanEdit);
  const [tab, setTab] = useState('data');
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const isWide = width >= MIN_WIDE_WIDTH;

  const tabs = [
    { value: 'data', label: t('poiDetail.dataTab') },
    { value: 'info', label: t('poiDetail.infoTab') },
  ];
  return (
    <PoiSessionContext value={session}>
      <Screen
        isScrollable={false}
        title={poi.name}
        subtitle={describePoi(poi)}
        actions={<HeaderActions poi={poi} canEdit={canEdit} />}
        footer={footer}
      >
        <View style={[styles.toolbar, isWide && styles.wideToolbar]}>
          {poi.dataPoints.length > 0 && <StatusSummary style={isWide && styles.half} />}
          <SegmentedControl
            isTabList
            options={tabs}
            value={tab}
            onChange={setTab}
            style={isWide && styles.half}
          />
        </View>
        {tab === 'data' ? (
          <DataTab poi={poi} canEdit={canEdit} width={width} isWide={isWide} />
        ) : (
          <ScrollView contentContainerStyle={styles.info}>
            <InfoTab poi={poi} />
          </ScrollView>
        )}
        {tab === 'data' && <ProblemList onEnterKey={canEdit ? openConnections : undefined} />}
      </Screen>
    </PoiSessionContext>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  wideToolbar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 4 },
  half: { flex: 1 },
  info: { ...CONTENT_COLUMN, flexGrow: 1, gap: GAP, paddingTop: 2 },
});
