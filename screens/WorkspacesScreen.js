// The workspace switcher. A configurator can also create, rename and delete workspaces.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  IconButton,
  PromptDialog,
  Row,
  Screen,
} from '../components/kit';
import { t } from '../locales';
import { selectIsConfigurator } from '../store/role';
import { selectActiveWorkspace, selectWorkspaces } from '../store/selectors';
import { openWorkspace } from '../store/settings';
import { removeWorkspace, renameWorkspace } from '../store/workspaces';
import CreateWorkspaceDialog from './CreateWorkspaceDialog';

const describeSize = (workspace) => t('counts.pois', { count: workspace.pois.length });

function WorkspaceActions({ workspace }) {
  const dispatch = useDispatch();
  const [dialogName, setDialogName] = useState();
  const closeDialog = () => setDialogName(undefined);
  const { id: workspaceId, name } = workspace;

  function saveName(newName) {
    closeDialog();
    dispatch(renameWorkspace({ workspaceId, name: newName }));
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        size={22}
        label={t('workspaces.rename', { name })}
        onPress={() => setDialogName('rename')}
      />
      <IconButton
        icon="trash-outline"
        size={22}
        color="supporting"
        label={t('workspaces.delete', { name })}
        onPress={() => setDialogName('delete')}
      />
      {dialogName === 'rename' && (
        <PromptDialog
          title={t('workspaces.renameTitle')}
          label={t('setup.workspaceName')}
          initialValue={name}
          submitLabel={t('common.rename')}
          onSubmit={saveName}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('workspaces.deleteTitle', { name })}
          message={t('workspaces.deleteWarning', { size: describeSize(workspace) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => dispatch(removeWorkspace({ workspaceId }))}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

function WorkspaceCard({ workspace, canManage }) {
  const dispatch = useDispatch();
  const isOpen = useSelector(selectActiveWorkspace)?.id === workspace.id;
  const size = describeSize(workspace);

  function switchWorkspace() {
    dispatch(openWorkspace(workspace.id));
    router.dismissTo('/');
  }

  return (
    <Card style={styles.card}>
      <Row
        icon={isOpen ? 'checkmark' : 'business-outline'}
        tone={isOpen ? 'primary' : 'supporting'}
        label={workspace.name}
        description={isOpen ? t('workspaces.open', { size }) : size}
        trailing={null}
        onPress={switchWorkspace}
        style={styles.summary}
      />
      {canManage && <WorkspaceActions workspace={workspace} />}
    </Card>
  );
}

export default function WorkspacesScreen() {
  const workspaces = useSelector(selectWorkspaces);
  const isConfigurator = useSelector(selectIsConfigurator);
  const [isCreating, setIsCreating] = useState(false);

  const footer = isConfigurator && (
    <Button icon="add" label={t('setup.create')} onPress={() => setIsCreating(true)} />
  );
  return (
    <Screen title={t('workspaces.title')} isScrollable={workspaces.length > 0} footer={footer}>
      {workspaces.length === 0 && (
        <EmptyState
          icon="business-outline"
          title={t('access.noWorkspaceTitle')}
          message={t(isConfigurator ? 'workspaces.emptyHint' : 'access.floor')}
        />
      )}
      {workspaces.map((workspace) => (
        <WorkspaceCard key={workspace.id} workspace={workspace} canManage={isConfigurator} />
      ))}
      {isCreating && <CreateWorkspaceDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, paddingRight: 6 },
  summary: { flex: 1 },
});
