import { zodResolver } from '@hookform/resolvers/zod';
import { armyContentSchema, type Army } from '@shelfwyrm/types';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useInventory } from '@/auth/SessionContext';
import { TextField } from '@/components/form/TextField';
import { DiscardGuard } from '@/components/sheets/DiscardGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { createId } from '@/lib/createId';

const formSchema = armyContentSchema.extend({ faction: armyContentSchema.shape.faction.unwrap() });

interface ArmyFormProps {
  /** Omitted for a new army. */
  army?: Army;
  onSaved: (armyId: string) => void;
}

export function ArmyForm({ army, onSaved }: ArmyFormProps): ReactNode {
  const [id] = useState(() => army?.id ?? createId());
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: army?.name ?? '', faction: army?.faction ?? '' },
  });
  const saveArmies = useMutation({
    mutationFn: useInventory().saveArmies,
    onSuccess: () => onSaved(id),
  });
  return (
    <>
      <TextField control={form.control} name="name" label="Army name" autoCapitalize="words" />
      <TextField
        control={form.control}
        name="faction"
        label="Army faction"
        hint="Optional"
        autoCapitalize="words"
      />
      <SubmitButton
        label={army ? 'Save' : 'Create army'}
        mutation={saveArmies}
        onPress={form.handleSubmit(({ name, faction }) =>
          saveArmies.mutate([{ id, name, faction: faction || null }]),
        )}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </>
  );
}
