// Lists the gateway connections of the open workspace.
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { IconButton, Screen } from '../../components/kit';
import { t } from '../../locales';
import { selectConnections } from '../../store/selectors';
import EditGate from '../EditGate';
import ConnectionCard from './ConnectionCard';
import NoConnections from './NoConnections';

function openEditor(params) {
  router.navigate({ pathname: '/connections/editor', params });
}

export default function ConnectionsScreen() {
  const connections = useSelector(selectConnections);
  const title = t('connections.title');
  const addButton = (
    <IconButton icon="add" size={28} label={t('connections.add')} onPress={() => openEditor({})} />
  );

  return (
    <EditGate title={title}>
      {connections.length === 0 ? (
        <NoConnections title={title} />
      ) : (
        <Screen title={title} actions={addButton}>
          {connections.map((connection) => (
            <ConnectionCard
              key={connection.id}
              connection={connection}
              onEdit={() => openEditor({ connectionId: connection.id })}
            />
          ))}
        </Screen>
      )}
    </EditGate>
  );
}
