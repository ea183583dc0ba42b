import { spellTagCode, tagQrText } from '@lost-pet/common/tagCode';
import { AskingButton, Button, Card, Loaded, QrCode, Screen, Text } from '../components/ui';
import { useServerSetup } from '../hooks/useAccount';
import { usePet, usePreviewUrl, useRetireTag } from '../hooks/usePets';
import { goBack } from '../navigation/routes';
import { layout } from '../styles/theme';

const RETIRE_QUESTION = {
  title: 'Retire this tag?',
  text: 'Anyone who scans it will see "This tag is not active". It can never be activated again.',
  label: 'Retire',
};

export function TagScreen({ route }) {
  const { petId, code } = route.params;
  const retire = useRetireTag();
  const { data: pet, isGone } = usePet(petId);
  const previewUrl = usePreviewUrl(petId).data;
  const query = {
    ...useServerSetup(),
    isGone: isGone || pet?.tags.every((tag) => tag.code !== code),
  };
  return (
    <Screen title="Tag">
      <Loaded query={query} onGone={goBack}>
        {({ publicUrl }) => (
          <>
            <Card>
              <QrCode text={tagQrText(publicUrl, code)} label="This tag's QR code" />
              <Text kind="title" style={layout.centred}>
                {spellTagCode(code)}
              </Text>
              <Text kind="detail" style={layout.centred}>
                A printed copy works just like the tag: on a carrier, a harness or a poster.
              </Text>
              <Button
                icon="printer-outline"
                label="Print a spare"
                disabled={!previewUrl}
                url={previewUrl && `${previewUrl}/${code}.pdf`}
              />
            </Card>
            <AskingButton
              label="Retire tag"
              question={RETIRE_QUESTION}
              onConfirm={() => retire.call(code)}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
