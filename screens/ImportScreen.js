// Imports a workspace file: choose it, see what it holds, then import, merge or replace.
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { Button, Card, EmptyState, Row, Screen, Section, Text } from '../components/kit';
import { GAP } from '../constants/layout';
import { useWorkspaceFile } from '../hooks/useWorkspaceFile';
import { t } from '../locales';
import { selectIsConfigurator } from '../store/role';
import ImportPreview from './import/ImportPreview';

const GUIDE_ICONS = { source: 'share-outline', preview: 'eye-outline', keys: 'key-outline' };

function FileErrorCard({ error }) {
  return (
    <Card role="alert" aria-live="polite" style={styles.card}>
      <Row
        icon="alert"
        tone="danger"
        label={t('import.invalidTitle')}
        description={t('import.nothingChanged')}
      />
      {Boolean(error.path) && (
        <Text selectable variant="mono" color="danger" numberOfLines={4}>
          {error.path}
        </Text>
      )}
      <Text selectable>{error.message}</Text>
    </Card>
  );
}

function FileImport() {
  const { chooseFile, isReading, fileWorkspace, error } = useWorkspaceFile();
  if (fileWorkspace)
    return <ImportPreview fileWorkspace={fileWorkspace} onChooseFile={chooseFile} />;

  const footer = (
    <Button
      icon="folder-open-outline"
      label={t(isReading ? 'import.reading' : 'import.chooseFile')}
      isBusy={isReading}
      onPress={chooseFile}
    />
  );
  return (
    <Screen title={t('import.title')} footer={footer}>
      {error ? (
        <FileErrorCard error={error} />
      ) : (
        <Section title={t('import.guideTitle')}>
          {Object.entries(GUIDE_ICONS).map(([step, icon]) => (
            <Row
              key={step}
              icon={icon}
              label={t(`import.guide.${step}`)}
              description={t(`import.guide.${step}Hint`)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export default function ImportScreen() {
  const isConfigurator = useSelector(selectIsConfigurator);
  if (isConfigurator) return <FileImport />;
  return (
    <Screen title={t('import.title')} isScrollable={false}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('access.floorTitle')}
        message={t('import.locked')}
      >
        <Button label={t('pin.enter')} onPress={() => router.navigate('/pin')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: GAP } });
