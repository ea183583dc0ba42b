import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import { choosePhoto, takePhoto } from '../../utils/pickPhoto';
import { Button, Photo } from '../ui';
import { Field, useField } from './Field';

export function PhotoField({ form, name, label, isLabel }) {
  const { value, onChange, problem } = useField(form, name);
  const [pickProblem, setPickProblem] = useState();
  async function pickWith(pick) {
    setPickProblem(undefined);
    const uri = await pick(onChange).catch((error) => setPickProblem(error.message));
    if (uri) onChange(uri);
  }
  return (
    <Field label={label} problem={pickProblem ?? problem}>
      <View style={layout.row}>
        <Photo url={value} side={96} isLabel={isLabel} />
        <View style={[layout.fill, layout.wrap]}>
          <Button
            grows
            look="secondary"
            icon="image-outline"
            label="Choose photo"
            onPress={() => pickWith(choosePhoto)}
          />
          <Button
            grows
            look="secondary"
            icon="camera-outline"
            label="Take photo"
            onPress={() => pickWith(takePhoto)}
          />
          {value && (
            <Button grows look="text" label="Remove photo" onPress={() => onChange(null)} />
          )}
        </View>
      </View>
    </Field>
  );
}
