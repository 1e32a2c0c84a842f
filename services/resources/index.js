// Opens the resources of a POI on iOS and Android.
import { openURL } from 'expo-linking';
import { PdfView } from './PdfView';
import { WebPageView } from './WebPageView';

export const resourceServices = { openUrl: openURL, PdfView, WebPageView };
