// Shown for a link that leads nowhere.
import { router } from 'expo-router';
import { Button, EmptyState, Screen } from '../components/kit';
import { t } from '../locales';

export default function NotFoundScreen({
  title = t('errors.notFoundTitle'),
  message = t('errors.notFound'),
}) {
  return (
    <Screen title={t('common.appName')} isScrollable={false}>
      <EmptyState icon="help-circle-outline" title={title} message={message}>
        <Button label={t('errors.goToBrowse')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
