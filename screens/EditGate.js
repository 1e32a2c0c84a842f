// Renders `children` only when the open workspace can be edited, and otherwise says why not.
import { useSelector } from 'react-redux';
import { EmptyState, Screen } from '../components/kit';
import { t } from '../locales';
import { selectEditRestriction } from '../store/access';

export default function EditGate({ title, children }) {
  const reason = useSelector(selectEditRestriction);
  if (!reason) return children;
  return (
    <Screen title={title} isScrollable={false}>
      <EmptyState
        icon="lock-closed-outline"
        title={t(`access.${reason}Title`)}
        message={t(`access.${reason}`)}
      />
    </Screen>
  );
}
