// Builds picker options for an enumeration whose labels are under the locale key `labelScope`.
import { t } from '../../locales';

export function buildOptions(values, labelScope) {
  return values.map((value) => ({ value, label: t(`${labelScope}.${value}`) }));
}
