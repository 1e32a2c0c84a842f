// A centred icon and message for empty and error states. `children` are its actions.
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, title, message, children }) {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <Icon name={icon} size={64} color="faint" />
      <Text variant="header" style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="supporting" style={styles.text}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
  text: { width: '100%', maxWidth: 420, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 320, gap: 8, marginTop: 8 },
});
