// Replaces a screen whose rendering threw. The store and the navigator live above it, so nothing
// saved is lost and Browse is reachable.
import { useEffect } from 'react';
import { router } from 'expo-router';
import { useDispatch } from 'react-redux';
import { FailurePage } from '../components/FailurePage';
import { t } from '../locales';
import { logDiagnostic } from '../store/diagnostics';

export default function UnexpectedErrorScreen({ error, onLeave }) {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(logDiagnostic('render', error.message));
  }, [dispatch, error]);

  function returnToBrowse() {
    onLeave();
    router.dismissTo('/');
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
