// Code Sheet: choose POIs and a paper size, then share or print their labels as a PDF.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PoiChecklist } from '../components/codeSheet/PoiChecklist';
import { Button, EmptyState, Screen, SegmentedControl, Text, showToast } from '../components/kit';
import { MAX_LABEL_COUNT, PAPER_SIZES } from '../constants/scanning';
import { useCodeSheet } from '../hooks/useCodeSheet';
import { t } from '../locales';
import { selectActiveWorkspace, selectPoiSearchIndex } from '../store/selectors';
import { countPages } from '../utils/codeSheetLayout';

const DESTINATIONS = [
  { destination: 'share', icon: 'share-outline', variant: 'secondary' },
  { destination: 'print', icon: 'print-outline', variant: 'primary' },
];

function describeSelection(labelCount) {
  if (labelCount === 0) return t('codeSheet.nothingSelected');
  const labels = t('codeSheet.labelCount', { count: labelCount });
  return labelCount > MAX_LABEL_COUNT
    ? t('codeSheet.tooManyLabels', { labels, max: MAX_LABEL_COUNT })
    : t('codeSheet.summary', { labels, count: countPages(labelCount) });
}

function SheetActions({ workspaceId, pois, paperName }) {
  const { pendingDestination, sendSheet } = useCodeSheet(workspaceId, pois, paperName);
  const isOverLimit = pois.length > MAX_LABEL_COUNT;

  function startSending(destination) {
    sendSheet(destination).catch(({ message }) =>
      showToast({ tone: 'danger', title: t(`codeSheet.${destination}Failed`), message }),
    );
  }

  return (
    <>
      <Text
        aria-live="polite"
        variant="note"
        color={isOverLimit ? 'danger' : 'supporting'}
        style={styles.summary}
      >
        {describeSelection(pois.length)}
      </Text>
      <View style={styles.buttons}>
        {DESTINATIONS.map(({ destination, ...buttonProps }) => (
          <Button
            key={destination}
            {...buttonProps}
            label={t(`codeSheet.${destination}`)}
            isBusy={pendingDestination === destination}
            disabled={pois.length === 0 || isOverLimit || Boolean(pendingDestination)}
            onPress={() => startSending(destination)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

export default function CodeSheetScreen() {
  const workspace = useSelector(selectActiveWorkspace);
  const searchIndex = useSelector(selectPoiSearchIndex);
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const [paperName, setPaperName] = useState('a4');
  const screenProps = {
    title: t('codeSheet.title'),
    subtitle: workspace?.name,
    isScrollable: false,
  };

  if (searchIndex.length === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="qr-code-outline"
          title={t('codeSheet.emptyTitle')}
          message={t(workspace ? 'codeSheet.empty' : 'access.noWorkspace')}
        />
      </Screen>
    );
  }

  const selectedPois = searchIndex.map(({ poi }) => poi).filter(({ id }) => selectedIds.has(id));
  const paperOptions = Object.keys(PAPER_SIZES).map((value) => ({
    value,
    label: t(`codeSheet.paperSizes.${value}`),
  }));
  return (
    <Screen
      {...screenProps}
      footer={<SheetActions workspaceId={workspace.id} pois={selectedPois} paperName={paperName} />}
    >
      <PoiChecklist
        searchIndex={searchIndex}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        header={
          <SegmentedControl
            label={t('codeSheet.paperSize')}
            options={paperOptions}
            value={paperName}
            onChange={setPaperName}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, paddingHorizontal: 8 },
});
