// The POI Editor and, above it, the editor of one of its data points, charts or resources.
import { Stack } from 'expo-router';
import { ChildEditProvider } from '../../contexts/ChildEditContext';

export default function PoiEditorLayout() {
  return (
    <ChildEditProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </ChildEditProvider>
  );
}
