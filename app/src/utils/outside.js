import { Linking, Share } from 'react-native';
import { showToast } from '../state/toast';

export const openOutside = (url) =>
  Linking.openURL(url).catch(() =>
    showToast('No app on this device can open that.', { isProblem: true }),
  );

/** Props that make a Pressable open an address outside the app. */
export const linkProps = (url) => ({ onPress: () => openOutside(url) });

export const canShare = true;

export const shareText = (message) => Share.share({ message });
