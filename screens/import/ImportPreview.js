// What a valid file holds and would change, with the buttons that import it.
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import {
  Banner,
  Button,
  ConfirmDialog,
  Screen,
  Section,
  SegmentedControl,
  Text,
  showToast,
} from '../../components/kit';
import { t } from '../../locales';
import { selectCanEdit } from '../../store/access';
import { selectActiveWorkspace, selectWorkspaces } from '../../store/selectors';
import { checkForMissingKeys, importWorkspace } from '../../store/workspaceImport';
import { planImport } from '../../utils/workspaceFile/importPlan';
import { describeRemovals } from '../../utils/workspaceFile/planText';
import FileSummary from './FileSummary';
import PlanSummary from './PlanSummary';

const DESTINATIONS = ['new', 'open'];

function showImportedToast(isKeyMissing) {
  const keyReminder = {
    message: t('import.keyMissing'),
    actionLabel: t('import.enterKey'),
    onAction: () => router.navigate('/connections'),
  };
  showToast({ tone: 'success', title: t('import.done'), ...(isKeyMissing && keyReminder) });
}

function DestinationChoice({ destination, openName, onChange }) {
  return (
    <Section title={t('import.destination')} gap={12}>
      <SegmentedControl
        label={t('import.destination')}
        options={DESTINATIONS.map((value) => ({ value, label: t(`import.destinations.${value}`) }))}
        value={destination}
        onChange={onChange}
      />
      {destination === 'open' ? (
        <Banner message={t('import.intoOpenWarning', { name: openName })} />
      ) : (
        <Text variant="note" color="supporting">
          {t('import.intoNewHint')}
        </Text>
      )}
    </Section>
  );
}

function PlanActions({ plan, pendingWorkspace, onImport }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const removals = describeRemovals(plan);

  function replaceWorkspace() {
    setIsConfirming(false);
    onImport(plan.replaced);
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondaryDanger"
        label={t('import.replace')}
        isBusy={pendingWorkspace === plan.replaced}
        disabled={Boolean(pendingWorkspace)}
        onPress={removals ? () => setIsConfirming(true) : replaceWorkspace}
        style={styles.action}
      />
      <Button
        label={t('import.merge')}
        isBusy={pendingWorkspace === plan.merged}
        disabled={Boolean(pendingWorkspace || plan.codeClash)}
        onPress={() => onImport(plan.merged)}
        style={styles.action}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('import.replaceTitle', { name: plan.merged.name })}
          message={t('import.replaceWarning', { removals })}
          confirmLabel={t('import.replaceConfirm')}
          onConfirm={replaceWorkspace}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

export default function ImportPreview({ fileWorkspace, onChooseFile }) {
  const dispatch = useDispatch();
  const [destination, setDestination] = useState('new');
  const [{ pendingWorkspace, hasSaveFailed }, setSaveStatus] = useState({});

  // While the import is being saved the store already holds its result, which must not be shown.
  const isSameOrSaving = (first, second) => first === second || Boolean(pendingWorkspace);
  const sameIdWorkspace = useSelector(
    (state) => selectWorkspaces(state).find(({ id }) => id === fileWorkspace.id),
    isSameOrSaving,
  );
  const editableWorkspace = useSelector(
    (state) => (selectCanEdit(state) ? selectActiveWorkspace(state) : undefined),
    isSameOrSaving,
  );
  const target = sameIdWorkspace ?? (destination === 'open' ? editableWorkspace : undefined);
  const plan = useMemo(() => target && planImport(target, fileWorkspace), [target, fileWorkspace]);

  async function saveImport(workspace) {
    setSaveStatus({ pendingWorkspace: workspace });
    // A large workspace blocks the thread while it is stored, so the busy state is drawn first.
    await new Promise(requestAnimationFrame);
    if (await dispatch(importWorkspace(workspace))) {
      showImportedToast(await dispatch(checkForMissingKeys()));
      router.dismissTo('/');
    } else {
      setSaveStatus({ hasSaveFailed: true });
    }
  }

  const footer = (
    <>
      {hasSaveFailed && <Banner tone="danger" message={t('import.saveFailed')} />}
      {plan ? (
        <PlanActions plan={plan} pendingWorkspace={pendingWorkspace} onImport={saveImport} />
      ) : (
        <Button
          label={t('import.confirm')}
          isBusy={Boolean(pendingWorkspace)}
          onPress={() => saveImport(fileWorkspace)}
        />
      )}
    </>
  );
  return (
    <Screen title={t('import.title')} footer={footer}>
      <FileSummary fileWorkspace={fileWorkspace} />
      {editableWorkspace && !sameIdWorkspace && (
        <DestinationChoice
          destination={destination}
          openName={editableWorkspace.name}
          onChange={setDestination}
        />
      )}
      {plan && <PlanSummary plan={plan} />}
      <Button
        variant="plain"
        label={t('import.chooseAnother')}
        disabled={Boolean(pendingWorkspace)}
        onPress={onChooseFile}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
