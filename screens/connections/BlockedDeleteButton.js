// The delete button of a connection in use. It lists the data points that block the deletion.
import { useState } from 'react';
import { Button, Dialog, Row, Text } from '../../components/kit';
import { t } from '../../locales';

// The dialog is not virtualized, and one connection may serve thousands of POIs.
const MAX_LISTED_POI_COUNT = 50;

export default function BlockedDeleteButton({ usage }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const unlistedCount = usage.length - MAX_LISTED_POI_COUNT;

  return (
    <>
      <Button
        label={t('connections.delete')}
        icon="trash-outline"
        variant="secondaryDanger"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('connections.inUseTitle')}
          actions={[{ label: t('common.close'), variant: 'neutral', onPress: closeDialog }]}
          onClose={closeDialog}
        >
          <Text color="supporting">{t('connections.inUse')}</Text>
          {usage.slice(0, MAX_LISTED_POI_COUNT).map(({ poi, dataPoints }) => (
            <Row
              key={poi.id}
              label={poi.name}
              description={dataPoints.map(({ label }) => label).join(', ')}
            />
          ))}
          {unlistedCount > 0 && (
            <Text color="supporting">{t('connections.inUseMore', { count: unlistedCount })}</Text>
          )}
        </Dialog>
      )}
    </>
  );
}
