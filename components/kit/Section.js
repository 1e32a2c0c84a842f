// A card with an upper-case heading, for groups of rows or fields.
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

export function Section({ title, gap = 4, style, children }) {
  return (
    <Card style={[{ gap }, style]}>
      <Text role="heading" aria-level={2} variant="noteStrong" color="faint" style={styles.title}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
