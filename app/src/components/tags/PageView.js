import { WebView } from 'react-native-webview';
import { serverUrl } from '../../config/server';

/** Addresses outside the server, such as Call and WhatsApp, go to the phone's own apps. */
export const PageView = ({ url, title }) => (
  <WebView aria-label={title} source={{ uri: url }} originWhitelist={[serverUrl]} incognito />
);
