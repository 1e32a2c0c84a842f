// The bottom toast: an icon disc, a title, a message and an optional action.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { GAP } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

const VISIBLE_MS = 5000;
const TAB_BAR_CLEARANCE = 76;
const TONE_ICONS = {
  primary: 'information',
  success: 'checkmark',
  warning: 'alert',
  danger: 'close',
};

/** `content` is `{ title, message?, tone?, actionLabel?, onAction? }`; `tone` is a key of TONE_ICONS. */
export function showToast(content) {
  Toast.show({ type: 'card', props: content });
}

export function hideToast() {
  Toast.hide();
}

function ToastCard({ title, message, tone = 'primary', actionLabel, onAction }) {
  const styles = useStyles();

  function runAction() {
    hideToast();
    onAction();
  }

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <IconDisc name={TONE_ICONS[tone]} tone={tone} />
        <View role="alert" aria-live="polite" style={styles.texts}>
          <Text variant="noteStrong">{title}</Text>
          {Boolean(message) && (
            <Text variant="caption" color="supporting" numberOfLines={4}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {onAction && (
        <Button label={actionLabel} variant="secondary" onPress={runAction} style={styles.action} />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const renderCard = ({ isVisible, props }) => isVisible && <ToastCard {...props} />;
const TOAST_TYPES = { card: renderCard };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="card"
      config={TOAST_TYPES}
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
      visibilityTime={VISIBLE_MS}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: GAP,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 14,
    backgroundColor: colors.card,
    boxShadow: '0px 4px 12px rgba(0, 0, 0, 0.2)',
  },
  // A short action trails the text, and a long one wraps onto a row of its own.
  summary: { flexGrow: 100, flexBasis: 200, flexDirection: 'row', alignItems: 'center', gap: GAP },
  action: { flexGrow: 1, maxWidth: '100%' },
  texts: { flex: 1, gap: 2 },
}));
