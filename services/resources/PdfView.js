// Shows a PDF from app storage with the system's renderer.
import PdfRendererView from 'react-native-pdf-renderer';

export function PdfView({ uri, onError }) {
  return <PdfRendererView source={uri} onError={onError} />;
}
