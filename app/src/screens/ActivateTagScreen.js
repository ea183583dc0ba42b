import { ACTIVATION_POINTS } from '@lost-pet/common/points';
import { readTagCode, spellTagCode } from '@lost-pet/common/tagCode';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { z } from 'zod';
import { Submit, TextField } from '../components/forms';
import {
  Banner,
  Button,
  Card,
  Loaded,
  loadedOnDemand,
  Panel,
  Screen,
  Text,
} from '../components/ui';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { useActivateTag, usePet } from '../hooks/usePets';
import { colors } from '../styles/theme';

const CameraReader = loadedOnDemand(() => import('../components/tags/CameraReader'));

const typedCode = z.object({ code: z.string().trim().min(1, "Enter the tag's code.") });

function Activation({ pet, activate }) {
  const [camera, setCamera] = useState('off');
  const form = useCheckedForm(
    () => typedCode,
    { code: '' },
    ({ code }) => activate.call({ code, petId: pet.id }),
  );
  const onUnavailable = useCallback(() => setCamera('unavailable'), []);
  function onRead(text) {
    const code = readTagCode(text);
    setCamera('off');
    form.setValue('code', code ? spellTagCode(code) : text);
    form.submit();
  }
  const isScanning = useIsFocused() && camera === 'on';
  return (
    <>
      <Card title={`Scan ${pet.name}'s tag`}>
        <Text kind="detail">A tag is activated once, and then belongs to this pet.</Text>
        {isScanning ? (
          <CameraReader onRead={onRead} onUnavailable={onUnavailable} />
        ) : (
          <Button icon="qrcode-scan" label="Scan with camera" onPress={() => setCamera('on')} />
        )}
        {camera === 'unavailable' && (
          <Banner
            role="alert"
            icon="camera-off-outline"
            text="The camera is not allowed or not available. Type the code instead."
          />
        )}
      </Card>
      <Card title="Or type its code">
        <TextField
          form={form}
          name="code"
          label="Tag code"
          hint="The 8 characters under the QR code."
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
        <Submit
          form={form}
          look={camera === 'unavailable' ? 'primary' : 'secondary'}
          label="Activate"
        />
      </Card>
    </>
  );
}

export function ActivateTagScreen({ route, navigation }) {
  const { petId } = route.params;
  const activate = useActivateTag();
  const success = (pet) => (
    <Panel
      icon="check-decagram"
      color={colors.green}
      title="Tag is active"
      text={`You will be alerted whenever someone scans ${pet.name}'s tag. You earned ${ACTIVATION_POINTS} points.`}
      action={{ label: 'Done', onPress: () => navigation.popTo('Pet', { petId }) }}
    />
  );
  return (
    <Screen title="Activate Tag">
      <Loaded query={usePet(petId)}>
        {(pet) => (activate.result ? success(pet) : <Activation pet={pet} activate={activate} />)}
      </Loaded>
    </Screen>
  );
}
