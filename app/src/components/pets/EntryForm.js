import { medicalInput } from '@lost-pet/common/inputs';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { formValues, useCheckedForm } from '../../hooks/useCheckedForm';
import { saveEdit } from '../../hooks/useServerData';
import {
  ChoiceField,
  DateField,
  LeaveGuard,
  PhotoField,
  Submit,
  TextField,
  ToggleField,
} from '../forms';
import { Card, usePhotoSource } from '../ui';

export const ENTRY_KINDS = [
  {
    value: 'allergy',
    label: 'Allergy',
    plural: 'Allergies',
    icon: 'alert-outline',
    example: 'Chicken',
  },
  {
    value: 'medication',
    label: 'Medication',
    plural: 'Medications',
    icon: 'pill',
    example: 'Insulin, twice a day',
  },
  {
    value: 'vet',
    label: 'Veterinarian',
    plural: 'Veterinarian',
    icon: 'stethoscope',
    example: "The clinic's name",
  },
  { value: 'vaccine', label: 'Vaccine', plural: 'Vaccines', icon: 'needle', example: 'Rabies' },
];

const BLANK = {
  kind: 'allergy',
  title: '',
  detail: '',
  date: null,
  labelPhotoUrl: null,
  publicVisible: true,
};

export function EntryForm({ petId, entry }) {
  const navigation = useNavigation();
  const form = useCheckedForm(
    () => medicalInput,
    formValues(BLANK, entry),
    async (all, changed) => {
      const edit = entry
        ? { kind: 'entry.change', id: entry.id, values: changed }
        : { kind: 'entry.create', values: { ...all, petId } };
      await saveEdit({
        ...edit,
        label: `Medical entry: ${all.title}`,
        photoField: 'labelPhotoUrl',
      });
      navigation.goBack();
    },
  );
  const { example } = ENTRY_KINDS.find(({ value }) => value === form.watch('kind'));
  const label = usePhotoSource(form.watch('labelPhotoUrl'), 'large', true);
  return (
    <>
      <Card>
        <ChoiceField form={form} name="kind" label="Kind" options={ENTRY_KINDS} />
        <TextField form={form} name="title" label="Title" placeholder={example} />
        <TextField form={form} name="detail" label="Details" multiline />
        <ToggleField
          form={form}
          name="publicVisible"
          label="Visible to finder"
          hint="Shown with its photo to anyone who scans the tag."
        />
        <DateField form={form} name="date" label="Date" />
        <PhotoField form={form} name="labelPhotoUrl" label="Label photo" isLabel />
        {label && (
          <Image
            source={label}
            accessibilityLabel="The label, enlarged"
            cachePolicy="memory"
            contentFit="contain"
            style={styles.label}
          />
        )}
      </Card>
      <Submit form={form} />
      <LeaveGuard form={form} />
    </>
  );
}

const styles = StyleSheet.create({ label: { height: 320 } });
