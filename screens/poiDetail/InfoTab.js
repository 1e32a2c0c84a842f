// The description and resources of a POI. Its parent scrolls.
import { Card, EmptyState, Row } from '../../components/kit';
import { RESOURCE_KIND_ICONS } from '../../constants/icons';
import { t } from '../../locales';

export default function InfoTab({ poi }) {
  if (poi.resources.length === 0)
    return <EmptyState icon="document-text-outline" title={t('info.empty')} />;
  return (
    <Card>
      {poi.resources.map(({ id, kind, label, value }) => (
        <Row key={id} icon={RESOURCE_KIND_ICONS[kind]} label={label} description={value} />
      ))}
    </Card>
  );
}
