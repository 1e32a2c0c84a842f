// Shown in place of the app when the stored state cannot be read.
import { FailurePage } from '../components/FailurePage';
import { t } from '../locales';
import { NewerFormatError } from '../store/persistence/sliceStorage';

export default function LoadFailureScreen({ error, onRetry }) {
  return (
    <FailurePage
      title={t('storage.loadFailedTitle')}
      message={t(error instanceof NewerFormatError ? 'storage.newerVersion' : 'storage.loadFailed')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
