// The empty state of a workspace that has no connection.
import { router } from 'expo-router';
import { Button, EmptyState, Screen } from '../../components/kit';
import { t } from '../../locales';

export default function NoConnections({ title }) {
  return (
    <Screen title={title} isScrollable={false}>
      <EmptyState
        icon="server-outline"
        title={t('connections.emptyTitle')}
        message={t('connections.empty')}
      >
        <Button
          label={t('connections.add')}
          icon="add"
          onPress={() => router.navigate('/connections/editor')}
        />
      </EmptyState>
    </Screen>
  );
}
