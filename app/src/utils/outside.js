import { Linking, Share } from 'react-native';
import { showToast } from '../state/toast';

/** Props that make a Pressable open an address outside the app. */
export const linkProps = (url) => ({
  onPress: () =>
    Linking.openURL(url).catch(() =>
      showToast('No app on this device can open that.', { isProblem: true }),
    ),
});

export const canShare = true;

export const shareText = (message) => Share.share({ message });
