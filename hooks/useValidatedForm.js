import { useForm, useStore } from '@tanstack/react-form';
import { useRef, useState } from 'react';

import { useFormAction } from './useAction';

/** Connects a TanStack form to a zod schema and to the action that submits it. */
export function useValidatedForm({ defaultValues, schema, onSubmit }) {
  const action = useFormAction(onSubmit);
  const inputsRef = useRef({});
  const [visitedFields, setVisitedFields] = useState({});
  const form = useForm({
    defaultValues,
    validators: { onSubmit: ({ value }) => schema.safeParse(value).error },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => action.run(value),
  });
  const values = useStore(form.store, (state) => state.values);
  const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);

  const issues = schema.safeParse(values).error?.issues ?? [];
  const getFieldError = (name) => issues.find((issue) => issue.path[0] === name)?.message;
  const isFieldEdited = (name) => values[name] !== defaultValues[name];

  /**
   * Returns the props of a TextField. Its error appears once the user leaves the edited field or submits,
   * or with `validatesWhileTyping` at the first keystroke. The return key moves to `nextField`, or submits.
   */
  function getFieldProps(name, { nextField, validatesWhileTyping } = {}) {
    const isErrorVisible = wasSubmitted || visitedFields[name] || (validatesWhileTyping && isFieldEdited(name));
    return {
      ref: (input) => {
        inputsRef.current[name] = input;
      },
      value: values[name],
      error: isErrorVisible ? getFieldError(name) : undefined,
      onChangeText: (text) => form.setFieldValue(name, text),
      onBlur: () => setVisitedFields((fields) => ({ ...fields, [name]: isFieldEdited(name) })),
      returnKeyType: nextField ? 'next' : 'done',
      submitBehavior: nextField ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (nextField ? inputsRef.current[nextField].focus() : form.handleSubmit()),
    };
  }

  return {
    values,
    isValid: issues.length === 0,
    isEdited: Object.keys(values).some(isFieldEdited),
    isSubmitting: action.isPending,
    submitError: action.error,
    getFieldError,
    getFieldProps,
    setValue: (name, value) => form.setFieldValue(name, value),
    submit: () => form.handleSubmit(),
  };
}
