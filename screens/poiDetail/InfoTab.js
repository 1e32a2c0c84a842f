// The description and resources of a POI. Its parent scrolls.
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { EmptyState, Icon, Row, Section, Text } from '../../components/kit';
import { RESOURCE_KIND_ICONS } from '../../constants/icons';
import { useDocument } from '../../hooks/useDocument';
import { t } from '../../locales';
import { selectCanEdit } from '../../store/access';
import { VIEWER_KINDS, buildResourceUrl } from '../../utils/resourceLinks';
import { getHost, isHttpUrl } from '../../utils/urls';
import { useOpenLink } from '../resourceViewer/useOpenLink';

export default function InfoTab({ poi }) {
  const canEdit = useSelector(selectCanEdit);
  return (
    <>
      <Section title={t('info.about')} gap={8}>
        {Boolean(poi.description) && <Text selectable>{poi.description}</Text>}
        <Text selectable variant="note" color="supporting">
          {t('info.code', { codeValue: poi.codeValue })}
        </Text>
      </Section>
      {poi.resources.length === 0 ? (
        <EmptyState
          icon="document-text-outline"
          title={t('info.empty')}
          message={t(canEdit ? 'info.emptyForConfigurator' : 'info.emptyForFloor')}
        />
      ) : (
        <Section title={t('poiEditor.resources.title')}>
          {poi.resources.map((resource) => {
            const ResourceRow = resource.kind === 'document' ? DocumentRow : LinkRow;
            return <ResourceRow key={resource.id} poi={poi} resource={resource} />;
          })}
        </Section>
      )}
    </>
  );
}

function openViewer(poi, resource) {
  router.navigate({ pathname: '/resource', params: { poiId: poi.id, resourceId: resource.id } });
}

function DocumentRow({ poi, resource }) {
  const { isMissing } = useDocument(resource.localPath);
  return (
    <Row
      icon={isMissing ? 'warning-outline' : RESOURCE_KIND_ICONS.document}
      tone={isMissing ? 'warning' : 'primary'}
      label={resource.label}
      description={isMissing ? t('info.fileNotFound') : resource.value}
      onPress={() => openViewer(poi, resource)}
    />
  );
}

function LinkRow({ poi, resource }) {
  const openLink = useOpenLink();
  const { kind, label, value } = resource;
  const rowProps = {
    icon: RESOURCE_KIND_ICONS[kind],
    label,
    description: isHttpUrl(value) ? getHost(value) : value,
  };
  if (VIEWER_KINDS.includes(kind)) {
    return <Row {...rowProps} onPress={() => openViewer(poi, resource)} />;
  }
  return (
    <Row
      {...rowProps}
      trailing={<Icon name="open-outline" size={20} color="faint" />}
      onPress={() => openLink(buildResourceUrl(resource, poi), value)}
    />
  );
}
