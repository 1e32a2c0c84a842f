// The router's error boundary. The store lives above it, so a render error loses nothing saved.
import { useEffect } from 'react';
import { router } from 'expo-router';
import { useDispatch } from 'react-redux';
import { FailurePage } from '../components/FailurePage';
import { t } from '../locales';
import { logDiagnostic } from '../store/diagnostics';

export default function UnexpectedErrorScreen({ error, retry }) {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(logDiagnostic('render', error.message));
  }, [dispatch, error]);

  async function returnToBrowse() {
    await retry();
    router.replace('/');
  }

  return (
    <FailurePage
      title={t('errors.unexpectedTitle')}
      message={t('errors.unexpected')}
      actionLabel={t('errors.goToBrowse')}
      onAction={returnToBrowse}
    />
  );
}
