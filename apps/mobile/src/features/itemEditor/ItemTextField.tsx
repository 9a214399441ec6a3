import { SIZES } from '@shelfwyrm/tokens';
import { colorHexSchema } from '@shelfwyrm/types';
import Pipette from 'lucide-react-native/icons/pipette';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ColorPickerSheet } from '@/components/form/ColorPickerSheet';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { Swatch } from '@/components/Swatch';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/lib/useDisclosure';
import { TEXT_FIELD_PROPS } from './fieldLayout';
import { normalizeColorHex } from './itemForm';
import type { ItemForm } from './useItemForm';

function ColorPickerButton({ form }: { form: ItemForm }): ReactNode {
  const sheet = useDisclosure();
  const text = useWatch({ control: form.control, name: 'colorHex' });
  const colorHex = colorHexSchema.safeParse(normalizeColorHex(text)).data ?? null;
  return (
    <>
      <Touchable aria-label="Pick a colour" onPress={sheet.open} style={styles.colorButton}>
        {colorHex ? <Swatch colorHex={colorHex} /> : <Icon icon={Pipette} color="muted" />}
      </Touchable>
      {sheet.isOpen && (
        <ColorPickerSheet
          initialColorHex={colorHex}
          onSelect={(value) =>
            form.setValue('colorHex', value, { shouldDirty: true, shouldValidate: true })
          }
          onClose={sheet.close}
        />
      )}
    </>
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
      trailing={name === 'colorHex' && <ColorPickerButton form={form} />}
    />
  );
}

const styles = StyleSheet.create({
  colorButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
