import { useNavigation } from '@react-navigation/native';
import { useNotificationPermission } from '../../hooks/useAlerts';
import { layout } from '../../styles/theme';
import { isReachable } from '../../utils/protection';
import { Card, Icon, IconSquare, Lines } from '../ui';

export function Tile({ icon, tone, title, detail, onPress }) {
  return (
    <Card style={layout.row} onPress={onPress}>
      <IconSquare name={icon} tone={tone} />
      <Lines kind="name" title={title} detail={detail} />
      <Icon name="chevron-right" />
    </Card>
  );
}

/** The steps that are left, in the order to take them. */
export function SetupTiles({ me, pets }) {
  const { navigate } = useNavigation();
  const { permission, ask } = useNotificationPermission();
  const silent = pets.find((pet) => (pet.showPhone || pet.showWhatsapp) && !isReachable(pet, me));
  const untagged = pets.find((pet) => !pet.tags.length);
  return (
    <>
      {silent && (
        <Tile
          icon="phone-plus-outline"
          title="Add your contact number"
          detail="So a finder can call you at once."
          onPress={() => navigate('EditPet', { petId: silent.id })}
        />
      )}
      {untagged && (
        <Tile
          icon="qrcode-scan"
          tone="info"
          title={`Activate ${untagged.name}'s tag`}
          detail="Scan it or type its code."
          onPress={() => navigate('ActivateTag', { petId: untagged.id })}
        />
      )}
      {permission === 'undetermined' && (
        <Tile
          icon="bell-outline"
          tone="caution"
          title="Allow notifications"
          detail="Hear the moment a tag is scanned."
          onPress={() => ask()}
        />
      )}
      {!me.city && (
        <Tile
          icon="home-city-outline"
          tone="quiet"
          title="Add your city"
          detail="Get lost-pet alerts from your neighbours."
          onPress={() => navigate('Settings')}
        />
      )}
    </>
  );
}
