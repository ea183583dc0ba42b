import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../../config/server';
import { useSession } from '../../state/session';
import { colors, radius } from '../../styles/theme';
import { Icon } from './Icon';

/** The image source for a stored photo or a local one. A hidden label needs its owner's token. */
export function usePhotoSource(url, size, isLabel) {
  const token = useSession(({ account }) => account?.token);
  return useMemo(() => {
    if (!url?.startsWith('/')) return url && { uri: url };
    return {
      uri: `${serverUrl}${url}?size=${size}`,
      ...(isLabel && { headers: { Authorization: `Bearer ${token}` } }),
    };
  }, [url, size, isLabel, token]);
}

/** A round portrait or a square label, over an icon that shows when there is no photo. */
export function Photo({ url, side = 56, isLabel }) {
  const source = usePhotoSource(url, 'small', isLabel);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: side, height: side, borderRadius: isLabel ? radius.control : side / 2 },
      ]}
    >
      <Icon name={isLabel ? 'image-outline' : 'paw'} size={side / 2} />
      {source && (
        <Image
          source={source}
          accessibilityLabel=""
          cachePolicy={isLabel ? 'memory' : 'disk'}
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.greenTint,
  },
});
