// Returns a function that opens a URL in the browser, the mail app or the dialler.
import { showToast } from '../../components/kit';
import { useServices } from '../../contexts/ServicesContext';
import { t } from '../../locales';

export function useOpenLink() {
  const { openUrl } = useServices();
  // A tablet or a managed phone may lack the app. `displayText` lets the user go on elsewhere.
  return (url, displayText = url) =>
    openUrl(url).catch(() =>
      showToast({ tone: 'warning', title: t('info.noApp'), message: displayText }),
    );
}
