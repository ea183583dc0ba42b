import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles/theme';
import { spellKind } from '../../utils/format';
import { Chip, Lines, Photo, WaitingChip } from '../ui';

export function PetSummary({ pet, side = 68 }) {
  const isLost = pet.status === 'lost';
  return (
    <View style={layout.row}>
      <Photo url={pet.photoUrl} side={side} />
      <Lines kind="heading" title={pet.name} detail={spellKind(pet)}>
        <View style={styles.chips}>
          {isLost && <Chip label="Lost" icon="alert" tone="danger" />}
          {pet.caretakerActive && (
            <Chip label="Caretaker active" icon="account-heart" tone="info" />
          )}
          {!isLost && !pet.caretakerActive && <Chip label="Safe" icon="shield-check" tone="good" />}
          {pet.isWaiting && <WaitingChip />}
        </View>
      </Lines>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { ...layout.wrap, marginTop: space.xs } });
