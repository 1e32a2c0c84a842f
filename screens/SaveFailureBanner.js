// Stays under every screen while a change is not stored.
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../components/kit';
import { t } from '../locales';
import { flushState, selectHasSaveFailure } from '../store/saveStatus';

export default function SaveFailureBanner() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  if (!useSelector(selectHasSaveFailure)) return null;
  return (
    <Banner
      tone="danger"
      message={t('storage.saveFailed')}
      actionLabel={t('common.retry')}
      onAction={() => dispatch(flushState())}
      style={{
        borderRadius: 0,
        paddingBottom: insets.bottom,
        marginLeft: insets.left,
        marginRight: insets.right,
      }}
    />
  );
}
