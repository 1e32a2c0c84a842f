// Puts an import plan into words.
import { t } from '../../locales';

const MAX_LISTED_NAMES = 5;

function describeChange(field, before, after) {
  const label = t(`import.fields.${field}`);
  if (Array.isArray(after) && before.length !== after.length) {
    return t('import.valueChange', { label, before: before.length, after: after.length });
  }
  if (Array.isArray(after) || field === 'description') return t('import.contentChange', { label });
  const formatValue = (value) =>
    field === 'type' ? t(`poiTypes.${value}`) : (value ?? t('import.noValue'));
  return t('import.valueChange', { label, before: formatValue(before), after: formatValue(after) });
}

/** One line for each field that the file changes. */
export function describeConflict({ existing, merged, changedFields }) {
  return changedFields
    .map((field) => describeChange(field, existing[field], merged[field]))
    .join('\n');
}

function describeRecords(recordType, records) {
  const names = records.slice(0, MAX_LISTED_NAMES).map((record) => record.name);
  if (records.length > names.length)
    names.push(t('import.andMore', { count: records.length - names.length }));
  return `${t(`counts.${recordType}`, { count: records.length })} (${names.join(', ')})`;
}

function countChildren(pois) {
  const resources = pois.flatMap((poi) => poi.resources);
  const documentCount = resources.filter((resource) => resource.localPath).length;
  return {
    dataPoints: pois.flatMap((poi) => poi.dataPoints).length,
    charts: pois.flatMap((poi) => poi.charts).length,
    resources: resources.length - documentCount,
    documents: documentCount,
  };
}

/** A bulleted list of what Replace removes, or '' when it removes nothing. */
export function describeRemovals(plan) {
  const recordLines = ['pois', 'connections']
    .filter((recordType) => plan[recordType].removed.length > 0)
    .map((recordType) => describeRecords(recordType, plan[recordType].removed));
  const keptCounts = countChildren(plan.replaced.pois);
  const childLines = Object.entries(countChildren(plan.merged.pois))
    .filter(([recordType, count]) => count > keptCounts[recordType])
    .map(([recordType, count]) =>
      t(`counts.${recordType}`, { count: count - keptCounts[recordType] }),
    );
  return [...recordLines, ...childLines].map((line) => `• ${line}`).join('\n');
}
