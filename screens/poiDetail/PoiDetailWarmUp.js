// Renders POI Detail once while the app is idle and discards the result. That evaluates its modules
// and styles, so the first POI opens sooner. Nothing is committed, so no view
// appears, no effect runs and nothing is read.
import { Suspense, startTransition, use, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { TileGrid } from '../../components/live/TileGrid';
import { PoiSessionContext } from '../../contexts/PoiSessionContext';
import { usePoiSession } from '../../hooks/usePoiSession';
import { selectConnections } from '../../store/selectors';
import { PoiDetail } from '../PoiDetailScreen';

const START_DELAY_MS = 300;
const END_DELAY_MS = 1300;
const PENDING_FOREVER = new Promise(() => {});

// React does not commit the siblings of a suspended component.
function PreventCommit() {
  return use(PENDING_FOREVER);
}

function buildSamplePoi(connection) {
  const point = { id: 'sample', connectionId: connection.id, label: '', pollSeconds: 1 };
  return { id: 'sample', name: '', type: 'machine', dataPoints: [point], charts: [] };
}

function WarmUpContent({ connection }) {
  const poi = buildSamplePoi(connection);
  const { width } = useWindowDimensions();
  return (
    <PoiSessionContext value={usePoiSession(poi)}>
      <PoiDetail poi={poi} />
      {/* PoiDetail alone renders no tile before a response. */}
      <TileGrid points={poi.dataPoints} width={width} />
      <PreventCommit />
    </PoiSessionContext>
  );
}

export default function PoiDetailWarmUp() {
  const connection = useSelector((state) => selectConnections(state)[0]);
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const timerIds = [
      setTimeout(() => startTransition(() => setIsActive(true)), START_DELAY_MS),
      setTimeout(() => setIsActive(false), END_DELAY_MS),
    ];
    return () => timerIds.forEach(clearTimeout);
  }, []);

  if (!isActive || !connection) return null;
  return (
    <Suspense>
      <WarmUpContent connection={connection} />
    </Suspense>
  );
}
