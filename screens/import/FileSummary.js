// The name of the workspace in a file, and how much it holds.
import { View } from 'react-native';
import { Section, Text } from '../../components/kit';
import { GAP, RADII } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { t } from '../../locales';

export default function FileSummary({ fileWorkspace: { name, connections, pois } }) {
  const styles = useStyles();
  const resources = pois.flatMap((poi) => poi.resources);
  const documentCount = resources.filter(({ kind }) => kind === 'document').length;
  const counts = {
    pois: pois.length,
    dataPoints: pois.reduce((total, poi) => total + poi.dataPoints.length, 0),
    resources: resources.length,
    connections: connections.length,
  };

  return (
    <Section title={t('import.summary')} gap={GAP}>
      <Text variant="title">{name}</Text>
      <View style={styles.counts}>
        {Object.entries(counts).map(([recordType, count]) => (
          <View key={recordType} style={styles.count}>
            <Text variant="noteStrong">{t(`counts.${recordType}`, { count })}</Text>
          </View>
        ))}
      </View>
      {documentCount > 0 && (
        <Text variant="note" color="supporting">
          {t('import.documentsNote', { count: documentCount })}
        </Text>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  count: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: GAP,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
}));
