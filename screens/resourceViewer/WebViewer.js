// A work order form or intranet page, inside the app.
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, EmptyState, IconButton, Screen } from '../../components/kit';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { selectActiveWorkspace } from '../../store/selectors';
import { isContactUrl, isWebViewUrl } from '../../utils/resourceLinks';
import { getHost } from '../../utils/urls';
import { useOpenLink } from './useOpenLink';

export default function WebViewer({ title, url }) {
  const { WebPageView, demo } = useServices();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const isDemo = useSelector((state) => selectActiveWorkspace(state)?.isDemo);
  const [loadState, setLoadState] = useState('loading');

  function shouldLoadUrl(requestedUrl) {
    if (isContactUrl(requestedUrl)) openLink(requestedUrl);
    return isWebViewUrl(requestedUrl);
  }

  // The demo's pages exist only inside the app.
  const actions = isDemo ? undefined : (
    <IconButton
      icon="open-outline"
      label={t('viewer.openInBrowser')}
      onPress={() => openLink(url)}
    />
  );
  return (
    <Screen title={title} subtitle={getHost(url)} actions={actions} isScrollable={false}>
      {loadState === 'failed' ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('viewer.pageFailedTitle')}
          message={t('viewer.pageFailed')}
        >
          <Button label={t('common.retry')} onPress={() => setLoadState('loading')} />
        </EmptyState>
      ) : (
        <WebPageView
          title={title}
          source={isDemo ? { html: demo.getPageHtml(url) } : { uri: url }}
          shouldLoadUrl={shouldLoadUrl}
          onLoad={() => setLoadState((state) => (state === 'loading' ? 'loaded' : state))}
          onError={() => setLoadState('failed')}
        />
      )}
      {loadState === 'loading' && (
        <ActivityIndicator
          aria-label={t('viewer.loading')}
          size="large"
          color={colors.primary}
          style={styles.spinner}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', top: '45%', alignSelf: 'center', pointerEvents: 'none' },
});
