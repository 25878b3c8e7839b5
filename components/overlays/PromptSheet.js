import { z } from 'zod';

import Sheet from './Sheet';
import { useDiscardGuard } from './useDiscardGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import Button from '../basic/Button';
import SubmitError from '../forms/SubmitError';
import TextField from '../forms/TextField';

/** A form with one field. It closes once `onSubmit(text)` resolves, and keeps the text when that rejects. */
export default function PromptSheet({
  title,
  subtitle,
  Input = TextField,
  inputProps,
  initialText = '',
  schema,
  submitLabel,
  onSubmit,
  onClose,
}) {
  const form = useValidatedForm({
    defaultValues: { text: initialText },
    schema: z.object({ text: schema }),
    async onSubmit({ text }) {
      await onSubmit(text.trim());
      onClose();
    },
  });
  const runUnlessEdited = useDiscardGuard(form.isEdited);

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onDismiss={() => runUnlessEdited(onClose)}
      footer={<Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <Input autoFocus {...inputProps} {...form.getFieldProps('text')} />
      <SubmitError error={form.submitError} />
    </Sheet>
  );
}
