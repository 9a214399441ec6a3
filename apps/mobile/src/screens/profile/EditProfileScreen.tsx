import type { ReactNode } from 'react';
import { useUpdateUser } from '@/api/account';
import { useUser } from '@/auth/SessionContext';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { DiscardGuard, leaveAfterSave } from '@/components/sheets/DiscardGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { ProfileFormFields, useProfileForm } from '@/features/profile/ProfileFormFields';
import type { ScreenProps } from '@/lib/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { id, displayName, country } = useUser();
  const form = useProfileForm({ displayName, country });
  const updateUser = useUpdateUser(id);
  const submitForm = form.handleSubmit((fields) =>
    updateUser.mutate(fields, { onSuccess: () => leaveAfterSave(navigation) }),
  );
  return (
    <Screen title="Edit profile">
      <ScrollBody footer={<SubmitButton label="Save" mutation={updateUser} onPress={submitForm} />}>
        <ProfileFormFields control={form.control} />
      </ScrollBody>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
