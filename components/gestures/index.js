// The gesture libraries are a third of the app's code, so their components load on first use.
// They share one import(), because Metro loads what two chunks have in common at start-up.
import { Suspense, lazy } from 'react';

function createLazyComponent(name) {
  const Component = lazy(async () => ({ default: (await import('./chunk'))[name] }));
  return function LazyGestureComponent(props) {
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}

export const PenColorDialog = createLazyComponent('PenColorDialog');
export const PenSurface = createLazyComponent('PenSurface');
export const SortablePoiList = createLazyComponent('SortablePoiList');
