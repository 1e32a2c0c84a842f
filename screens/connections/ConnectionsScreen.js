// Lists the gateway connections of the open workspace.
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { Button, EmptyState, IconButton, Screen } from '../../components/kit';
import { t } from '../../locales';
import { selectConnections } from '../../store/selectors';
import EditGate from '../EditGate';
import ConnectionCard from './ConnectionCard';

function openEditor(params) {
  router.navigate({ pathname: '/connections/editor', params });
}

export default function ConnectionsScreen() {
  const connections = useSelector(selectConnections);
  const title = t('connections.title');
  const addProps = { icon: 'add', label: t('connections.add'), onPress: () => openEditor({}) };

  return (
    <EditGate title={title}>
      {connections.length === 0 ? (
        <Screen title={title} isScrollable={false}>
          <EmptyState
            icon="server-outline"
            title={t('connections.emptyTitle')}
            message={t('connections.empty')}
          >
            <Button {...addProps} />
          </EmptyState>
        </Screen>
      ) : (
        <Screen title={title} actions={<IconButton {...addProps} />}>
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
