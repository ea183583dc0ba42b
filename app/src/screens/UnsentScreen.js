import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  Lines,
  Panel,
  Problem,
  Screen,
  WaitingChip,
} from '../components/ui';
import { discardEdit, retryEdit, useOutbox } from '../state/outbox';
import { layout } from '../styles/theme';
import { spellMoment } from '../utils/format';

function UnsentEdit({ edit }) {
  return (
    <Card>
      <View style={layout.tightRow}>
        <Lines
          kind="name"
          title={edit.label}
          detail={spellMoment(new Date(edit.madeAt).toISOString())}
        />
      </View>
      {edit.problem ? (
        <>
          <Problem text={edit.problem} />
          <ButtonRow>
            <Button grows look="secondary" label="Try again" onPress={() => retryEdit(edit)} />
            <Button grows look="remove" label="Discard" onPress={() => discardEdit(edit)} />
          </ButtonRow>
        </>
      ) : (
        <WaitingChip />
      )}
    </Card>
  );
}

export function UnsentScreen() {
  const edits = useOutbox((outbox) => outbox.edits);
  return (
    <Screen title="Unsent changes">
      {edits.map((edit) => (
        <UnsentEdit key={edit.key} edit={edit} />
      ))}
      {!edits.length && (
        <Panel
          icon="cloud-check-outline"
          title="Nothing is waiting"
          text="Changes made offline wait here, and go when you are back online."
        />
      )}
    </Screen>
  );
}
