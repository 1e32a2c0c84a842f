// The two headers: a large title for tab screens, and a bar with Back for pushed screens.
import { View, useWindowDimensions } from 'react-native';
import { router } from 'expo-router';
import { CONTENT_COLUMN, SHORT_WINDOW_HEIGHT, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A screen opened by a link has no history, so Back leads to Browse. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function TabHeader({ title, subtitle, actions }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.tabHeader}>
      <View style={styles.tabTitles}>
        <Titles
          variant={height < SHORT_WINDOW_HEIGHT ? 'title' : 'pageTitle'}
          title={title}
          subtitle={subtitle}
        />
      </View>
      {actions}
    </View>
  );
}

export function StackHeader({ title, subtitle, actions }) {
  const styles = useStyles();
  return (
    <View style={styles.stackHeader}>
      <View style={styles.leading}>
        <IconButton icon="chevron-back" label={t('common.back')} color="text" onPress={goBack} />
      </View>
      <View style={styles.stackTitles}>
        <Titles variant="header" title={title} subtitle={subtitle} style={styles.centered} />
      </View>
      <View style={styles.trailing}>{actions ?? <View style={styles.spacer} />}</View>
    </View>
  );
}

function Titles({ variant, title, subtitle, style }) {
  return (
    <>
      <Text
        role="heading"
        variant={variant}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={style}
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text
          variant="caption"
          color="supporting"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={style}
        >
          {subtitle}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(() => ({
  tabHeader: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 12,
    paddingBottom: 0,
  },
  tabTitles: { flex: 1, minHeight: TOUCH_TARGET },
  stackHeader: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  stackTitles: { flexShrink: 1 },
  leading: { flexGrow: 1 },
  trailing: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  spacer: { width: TOUCH_TARGET },
  centered: { textAlign: 'center' },
}));
