// Counterpart of services/recording/captureView.js.
import { captureRef } from 'react-native-view-shot';

// In a browser, view-shot paints shadows over their cards and has no web fonts inside SVG.
const CAPTURE_CSS =
  '* { box-shadow: none !important } svg text { font-family: sans-serif !important }';

export async function captureView(view) {
  const styleElement = document.createElement('style');
  styleElement.textContent = CAPTURE_CSS;
  document.head.append(styleElement);
  try {
    return await captureRef(view, { format: 'png', result: 'data-uri' });
  } finally {
    styleElement.remove();
  }
}
