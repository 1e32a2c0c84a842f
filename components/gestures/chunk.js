// Every component that needs Reanimated or Gesture Handler. See index.js.
export { SortablePoiList } from '../favourites/SortablePoiList';
export { PenColorDialog } from '../recorder/PenColorDialog';
export { PenSurface } from '../recorder/PenSurface';
