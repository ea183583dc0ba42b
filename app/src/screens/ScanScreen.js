import { callLink, spellPhone } from '@lost-pet/common/phone';
import { View } from 'react-native';
import { Replies } from '../components/scans/Replies';
import { ScanPlace } from '../components/scans/ScanPlace';
import { Banner, Button, Card, Lines, Loaded, Photo, Screen, Text } from '../components/ui';
import { useScan } from '../hooks/useAlerts';
import { usePet } from '../hooks/usePets';
import { layout } from '../styles/theme';
import { spellMoment } from '../utils/format';

const NO_PLACE_ADVICE =
  'Keep your phone free, and ask the finder to call you with a reply below. If they share a location, it appears here by itself.';

function ScanDetail({ scan, navigate }) {
  const pet = usePet(scan.petId).data;
  const [screen, label] =
    pet?.status === 'lost' ? ['LiveMap', 'Live Map'] : ['ReportLost', 'Report Lost'];
  return (
    <>
      <Card>
        <View style={layout.row}>
          <Photo url={pet?.photoUrl} side={48} />
          <Lines
            kind="section"
            title={`${pet?.name ?? 'Your pet'}'s tag was scanned`}
            detail={spellMoment(scan.at)}
          />
        </View>
        {scan.note && <Text selectable>“{scan.note}”</Text>}
        {scan.finderPhone && (
          <Button
            icon="phone"
            label={`Call back ${spellPhone(scan.finderPhone)}`}
            url={callLink(scan.finderPhone)}
          />
        )}
      </Card>
      {scan.lat === null ? (
        <Banner
          tone="info"
          icon="map-marker-off-outline"
          title="Location not shared"
          text={scan.canReply && NO_PLACE_ADVICE}
        />
      ) : (
        <ScanPlace scan={scan} />
      )}
      <Replies scan={scan} />
      <Banner
        icon="shield-alert-outline"
        text="Never send money or a verification code to a finder."
      />
      <Button
        look="secondary"
        label={label}
        onPress={() => navigate(screen, { petId: scan.petId })}
      />
    </>
  );
}

export function ScanScreen({ route, navigation }) {
  return (
    <Screen title="Scan">
      <Loaded query={useScan(route.params.scanId)}>
        {(scan) => <ScanDetail scan={scan} navigate={navigation.navigate} />}
      </Loaded>
    </Screen>
  );
}
