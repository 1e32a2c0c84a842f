// Describes a POI in one line: "Machine · Bottling".
import { t } from '../locales';

export function describePoi(poi) {
  return [t(`poiTypes.${poi.type}`), poi.area].filter(Boolean).join(' · ');
}
