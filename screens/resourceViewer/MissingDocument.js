// Stands in for a document whose file is not on this phone. A configurator can attach it here.
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button, EmptyState } from '../../components/kit';
import { t } from '../../locales';
import { selectCanEdit } from '../../store/access';
import { reattachDocument } from '../../store/pois';

export default function MissingDocument({ poi, resource }) {
  const dispatch = useDispatch();
  const canEdit = useSelector(selectCanEdit);
  const [{ isBusy, error }, setAttachState] = useState({});

  function attachFile() {
    setAttachState({ isBusy: true });
    dispatch(reattachDocument(poi, resource)).then(
      () => setAttachState({}),
      (attachError) => setAttachState({ error: attachError }),
    );
  }

  return (
    <EmptyState
      icon="document-attach-outline"
      title={t('info.fileNotFound')}
      message={t(canEdit ? 'viewer.missingForConfigurator' : 'viewer.missingForFloor')}
    >
      {canEdit && <Button label={t('viewer.reattach')} isBusy={isBusy} onPress={attachFile} />}
      {error && <Banner tone="danger" message={error.message} />}
    </EmptyState>
  );
}
