import { render, screen } from '@testing-library/react-native';
import { WebPageView } from '../../services/resources/WebPageView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(shouldLoadUrl) {
  render(<WebPageView source={{ uri: 'http://localhost/' }} shouldLoadUrl={shouldLoadUrl} />);
  return screen.root.props;
}

test('the web view has no file access', () => {
  expect(renderWebView()).toMatchObject({
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
  });
});

test('a URL of any scheme is decided by shouldLoadUrl, not handed to the system', () => {
  const props = renderWebView((url) => url !== 'intent://scan');
  expect(props.originWhitelist).toEqual(['*']);
  expect(props.onShouldStartLoadWithRequest({ url: 'intent://scan' })).toBe(false);
});
