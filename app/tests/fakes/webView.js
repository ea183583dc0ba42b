import { useState } from 'react';
import { View } from 'react-native';
import {
  createOnShouldStartLoadWithRequest,
  defaultOriginWhitelist,
} from 'react-native-webview/lib/WebViewShared';

/** Loads nothing, but decides on a followed link with the library's own code. */
export function WebView({
  source,
  originWhitelist = defaultOriginWhitelist,
  onShouldStartLoadWithRequest,
}) {
  const [shown, setShown] = useState(source.uri);
  const decide = createOnShouldStartLoadWithRequest(
    (shouldStart, url) => shouldStart && setShown(url),
    originWhitelist,
    onShouldStartLoadWithRequest,
  );
  return (
    <View testID="web-view" url={shown} onFollow={(url) => decide({ nativeEvent: { url } })} />
  );
}
