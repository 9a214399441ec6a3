import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ColorPickerButton } from '@/components/form/ColorPickerButton';
import { TextField } from '@/components/form/TextField';
import { TEXT_FIELD_PROPS } from './fieldLayout';
import type { ItemForm } from './useItemForm';

function ItemColorButton({ form }: { form: ItemForm }): ReactNode {
  const text = useWatch({ control: form.control, name: 'colorHex' });
  return (
    <ColorPickerButton
      text={text}
      onSelect={(value) =>
        form.setValue('colorHex', value, { shouldDirty: true, shouldValidate: true })
      }
    />
  );
}

interface ItemTextFieldProps {
  form: ItemForm;
  name: keyof typeof TEXT_FIELD_PROPS;
  onChangeText?: (text: string) => void;
}

export function ItemTextField({ form, name, onChangeText }: ItemTextFieldProps): ReactNode {
  return (
    <TextField
      autoCapitalize="words"
      autoCorrect={false}
      {...TEXT_FIELD_PROPS[name]}
      control={form.control}
      name={name}
      isUncertain={form.uncertainFields.includes(name)}
      onChangeText={onChangeText}
      trailing={name === 'colorHex' && <ItemColorButton form={form} />}
    />
  );
}
