// The frame of every screen: header, safe areas, keyboard avoidance and a scrolling column.
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, GAP } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { StackHeader, TabHeader } from './ScreenHeader';

/**
 * `isTab` selects the large header. Pass `isScrollable={false}` when `children` is a list or an
 * EmptyState. `footer` stays above the keyboard. `title`, `subtitle` and `actions` go to the header.
 */
export function Screen({ isTab, isScrollable = true, footer, children, ...headerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  // The tab bar already covers the bottom inset.
  const bottomInset = { paddingBottom: isTab ? 0 : insets.bottom };
  const Header = isTab ? TabHeader : StackHeader;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[!isTab && styles.headerBar, sideInsets, { paddingTop: insets.top }]}>
        <Header {...headerProps} />
      </View>
      <View style={[styles.body, sideInsets, !footer && bottomInset]}>
        {isScrollable ? (
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer && (
        <View style={[styles.footerBar, sideInsets, bottomInset]}>
          <View style={styles.footer}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  headerBar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  body: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: GAP },
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  footer: { ...CONTENT_COLUMN, paddingVertical: 8, gap: 8 },
}));
