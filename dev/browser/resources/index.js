// Counterparts of services/resources: frames, and a new tab for links.
import { useEffect, useEffectEvent } from 'react';

const FRAME_STYLE = { flex: 1, minHeight: 0, border: 0, backgroundColor: 'white' };

async function openUrl(url) {
  window.open(url, '_blank', 'noopener');
}

// The browser's own PDF viewer needs no download, so documents open offline.
function PdfView({ title, uri }) {
  return <iframe title={title} src={`${uri}#toolbar=0&view=FitH`} style={FRAME_STYLE} />;
}

function WebPageView({ title, source: { uri, html }, onLoad, onError }) {
  const reportError = useEffectEvent(onError);

  // A frame reports no load error, so the server is probed separately.
  useEffect(() => {
    if (uri) fetch(uri, { method: 'HEAD', mode: 'no-cors' }).catch(() => reportError());
  }, [uri]);

  // Without allow-same-origin, no page can reach the app's storage.
  return (
    <iframe
      title={title}
      src={uri}
      srcDoc={html}
      sandbox="allow-forms allow-scripts"
      style={FRAME_STYLE}
      onLoad={onLoad}
    />
  );
}

export const resourceServices = { openUrl, PdfView, WebPageView };
