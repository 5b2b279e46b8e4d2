import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { getErrorMessage } from '@/api/error-messages';
import { getValidationMessage } from '@/api/error-messages/validation';
import { RequestError } from '@/api/request-error';

import { useAction } from './useAction';

interface ApiFormOptions<Input extends FieldValues, Output> {
  /** The contract's schema, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output, Input>;
  defaultValues?: DefaultValues<NoInfer<Input>>;
  onSubmit: (values: Output) => Promise<unknown>;
}

/** A form whose errors, local or from the server, appear beside their field. Others show as a toast. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getValidationMessage }),
    defaultValues,
  });

  async function sendValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      const invalidFields = Object.keys(
        (error instanceof RequestError && error.body?.fields) || {},
      );
      const fieldNames = invalidFields.filter((name) => name in form.getValues());
      if (fieldNames.length === 0) throw error;
      for (const name of fieldNames) {
        form.setError(
          name as Path<Input>,
          { message: getErrorMessage(error) },
          { shouldFocus: true },
        );
      }
    }
  }

  const [prerequisites] = useState(() => new Set<Promise<boolean>>());

  /** A submission waits for `task`, such as a photo's upload, and stops if it resolves to false. */
  function addPrerequisite(task: Promise<boolean>) {
    prerequisites.add(task);
    void task.finally(() => prerequisites.delete(task));
  }

  const [submitForm, isSubmitting] = useAction(async () => {
    if ((await Promise.all(prerequisites)).every(Boolean)) await form.handleSubmit(sendValues)();
  });
  return { ...form, submitForm, isSubmitting, addPrerequisite };
}
