// Shows a document from app storage, or hands a format without a viewer to another app.
import { useCallback, useState } from 'react';
import { Button, EmptyState, IconButton, Screen, showToast } from '../../components/kit';
import { useServices } from '../../contexts/ServicesContext';
import { useDocument } from '../../hooks/useDocument';
import { t } from '../../locales';
import ImageDocument from './ImageDocument';
import MissingDocument from './MissingDocument';
import TextDocument from './TextDocument';

export default function DocumentViewer({ poi, resource }) {
  const { shareFile } = useServices();
  const { file, isMissing } = useDocument(resource.localPath);

  function shareDocument() {
    shareFile(resource.localPath).catch((error) =>
      showToast({ tone: 'warning', title: t('info.noApp'), message: error.message }),
    );
  }

  const actions = file && (
    <IconButton icon="share-outline" label={t('common.share')} onPress={shareDocument} />
  );
  return (
    <Screen title={resource.label} subtitle={resource.value} actions={actions} isScrollable={false}>
      {isMissing && <MissingDocument poi={poi} resource={resource} />}
      {file && <DocumentContent resource={resource} file={file} onShare={shareDocument} />}
    </Screen>
  );
}

function DocumentContent({ resource, file, onShare }) {
  const { PdfView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);
  const FormatView = { pdf: PdfView, image: ImageDocument, text: TextDocument }[file.format];

  if (!FormatView || hasFailed) {
    return (
      <EmptyState
        icon="document-outline"
        title={t('viewer.cannotShowTitle')}
        message={t(hasFailed ? 'viewer.unreadable' : 'viewer.unsupported')}
      >
        <Button label={t('viewer.openInOtherApp')} onPress={onShare} />
      </EmptyState>
    );
  }
  return (
    <FormatView
      title={resource.label}
      uri={file.uri}
      localPath={resource.localPath}
      onError={reportFailure}
    />
  );
}
