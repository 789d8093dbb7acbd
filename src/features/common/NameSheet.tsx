import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { nameSchema } from '@core/models/route';
import { ButtonRow } from '@ui/ButtonRow';
import { ModalSheet } from '@ui/ModalSheet';
import { PrimaryButton } from '@ui/PrimaryButton';
import { SecondaryButton } from '@ui/SecondaryButton';
import { TextField } from '@ui/TextField';

const formSchema = z.object({ name: nameSchema });

interface NameSheetProps {
  title: string;
  initialName: string;
  /** The caller closes the sheet on success. On rejection it stays open with the typed name. */
  onSave: (name: string) => void | Promise<void>;
  onCancel: () => void;
}

/** Asks for the name of a route or an area. */
export function NameSheet({ title, initialName, onSave, onCancel }: NameSheetProps): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await onSave(name);
    } catch {
      setError('name', { message: 'Could not save. Free some space and try again.' });
    }
  });

  return (
    <ModalSheet
      title={title}
      onClose={onCancel}
      closesOnBackdropPress={false}
      footer={
        <ButtonRow>
          <SecondaryButton label="Cancel" onPress={onCancel} />
          <PrimaryButton
            label="Save"
            icon="check"
            isBusy={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
        </ButtonRow>
      }
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label="Name"
            value={field.value}
            errorMessage={fieldState.error?.message}
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={formState.isSubmitting ? undefined : () => void submitForm()}
          />
        )}
      />
    </ModalSheet>
  );
}
