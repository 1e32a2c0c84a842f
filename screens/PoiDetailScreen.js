// POI Detail for the POI that the route names.
import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';
import { t } from '../locales';
import { selectPoi } from '../store/selectors';
import NotFoundScreen from './NotFoundScreen';
import PoiDetailContent from './poiDetail/PoiDetailContent';
import Recorder from './recorder/Recorder';
import RecorderBar from './recorder/RecorderBar';

export function PoiDetail({ poi }) {
  return (
    <Recorder poi={poi}>
      <PoiDetailContent poi={poi} footer={<RecorderBar />} />
    </Recorder>
  );
}

export default function PoiDetailScreen() {
  const { id } = useLocalSearchParams();
  const poi = useSelector((state) => selectPoi(state, id));
  if (poi) return <PoiDetail key={poi.id} poi={poi} />;
  return <NotFoundScreen title={t('poiDetail.notFoundTitle')} message={t('poiDetail.notFound')} />;
}
