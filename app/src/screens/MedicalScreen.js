import { View } from 'react-native';
import { ENTRY_KINDS } from '../components/pets/EntryForm';
import {
  Button,
  Card,
  Facts,
  Icon,
  IconSquare,
  Lines,
  Loaded,
  Panel,
  Photo,
  Screen,
  SectionTitle,
  WaitingChip,
} from '../components/ui';
import { useEntries } from '../hooks/usePets';
import { layout } from '../styles/theme';
import { spellDate } from '../utils/format';

function EntryCard({ entry, icon, onPress }) {
  const visibility = entry.publicVisible
    ? ['eye-outline', 'Visible to finder']
    : ['eye-off-outline', 'Hidden from finder'];
  return (
    <Card onPress={onPress}>
      <View style={layout.row}>
        {entry.labelPhotoUrl ? (
          <Photo url={entry.labelPhotoUrl} side={48} isLabel />
        ) : (
          <IconSquare name={icon} />
        )}
        <Lines kind="name" title={entry.title} detail={entry.detail} />
        <Icon name="chevron-right" />
      </View>
      <Facts facts={[visibility, entry.date && ['calendar-outline', spellDate(entry.date)]]}>
        {entry.isWaiting && <WaitingChip />}
      </Facts>
    </Card>
  );
}

export function MedicalScreen({ route, navigation: { navigate } }) {
  const { petId } = route.params;
  const sections = (entries) =>
    ENTRY_KINDS.filter(({ value }) => entries.some((entry) => entry.kind === value)).map(
      ({ value, plural, icon }) => (
        <View key={value} style={layout.tightStack}>
          <SectionTitle title={plural} />
          {entries
            .filter((entry) => entry.kind === value)
            .map((entry) => (
              <EntryCard
                key={entry.id}
                entry={entry}
                icon={icon}
                onPress={() => navigate('EditEntry', { petId, entryId: entry.id })}
              />
            ))}
        </View>
      ),
    );
  const empty = (
    <Panel
      icon="medical-bag"
      title="No entries yet"
      text="Add what a finder or a vet should know: allergies, medications, vaccines and your veterinarian."
    />
  );
  return (
    <Screen title="Medical Record">
      <Button icon="plus" label="Add entry" onPress={() => navigate('AddEntry', { petId })} />
      <Loaded query={useEntries(petId)}>
        {(entries) => (entries.length ? sections(entries) : empty)}
      </Loaded>
    </Screen>
  );
}
