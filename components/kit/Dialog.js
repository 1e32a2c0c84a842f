// A modal card. Render it only while it is open; `actions` is a list of Button props.
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, RADII } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Button } from './Button';
import { Text } from './Text';

export function Dialog({ title, actions, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.card, { marginTop: insets.top + GAP, marginBottom: insets.bottom + GAP }]}
        >
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <Text role="heading" aria-level={2} variant="header">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} style={styles.action} {...action} />
            ))}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderRadius: RADII.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: GAP, padding: 20, paddingBottom: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 20, paddingTop: 12 },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
