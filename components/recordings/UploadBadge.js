// The upload state of a capture. `status` is `{ phase, percent?, retryNumber? }`.
import { t } from '../../locales';
import { Badge } from '../kit';

const PHASE_STYLES = {
  local: { tone: 'supporting', icon: 'phone-portrait-outline' },
  queued: { tone: 'primary', icon: 'time-outline' },
  waitingForWifi: { tone: 'warning', icon: 'wifi' },
  preparing: { tone: 'primary', icon: 'film-outline' },
  sending: { tone: 'primary', icon: 'cloud-upload-outline' },
  retrying: { tone: 'warning', icon: 'refresh' },
  uploaded: { tone: 'success', icon: 'cloud-done-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function describeUploadStatus({ phase, percent, retryNumber }) {
  return t(`uploads.phases.${phase}`, { percent, retryNumber });
}

export function UploadBadge({ status, ...props }) {
  return <Badge label={describeUploadStatus(status)} {...PHASE_STYLES[status.phase]} {...props} />;
}
