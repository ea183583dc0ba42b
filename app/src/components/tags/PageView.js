import { WebView } from 'react-native-webview';
import { serverUrl } from '../../config/server';
import { openOutside } from '../../utils/outside';

// WebView's own whitelist asks `canOpenURL` first, which denies `tel:` from Android 11 on.
const ANY_ORIGIN = ['*'];

function followLink({ url }) {
  const staysInside = url.startsWith(`${serverUrl}/`) || url === 'about:blank';
  if (!staysInside) openOutside(url);
  return staysInside;
}

/** Addresses outside the server, such as Call and WhatsApp, go to the phone's own apps. */
export const PageView = ({ url, title }) => (
  <WebView
    aria-label={title}
    source={{ uri: url }}
    originWhitelist={ANY_ORIGIN}
    onShouldStartLoadWithRequest={followLink}
    incognito
  />
);
