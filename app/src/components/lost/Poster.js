import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius } from '../../styles/theme';
import { spellKind } from '../../utils/format';
import { Card, Lines, Photo, Text, usePhotoSource } from '../ui';

/** A lost pet as neighbours see it. */
export function Poster({ pet, title, children }) {
  const photo = usePhotoSource(pet.photoUrl, 'large');
  return (
    <Card title={title}>
      {photo && (
        <Image
          source={photo}
          accessibilityLabel={`Photo of ${pet.name}`}
          contentFit="contain"
          style={styles.photo}
        />
      )}
      <View style={layout.row}>
        {!photo && <Photo />}
        <Lines kind="title" title={pet.name} detail={spellKind(pet)} />
      </View>
      {Boolean(pet.message) && <Text>{pet.message}</Text>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 240, borderRadius: radius.control, backgroundColor: colors.stoneTint },
});
