import { installFieldErrors } from '@chalkweek/contract/fieldErrors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  get,
  useForm,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { ApiError, messageOf } from '../api/errors';

installFieldErrors();

export interface FormStatus {
  submit: () => void;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last submit failed, in a sentence for the form as a whole. */
  problem: string | undefined;
}

interface Options<Input, Output> {
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => unknown;
  /** Turns the server's row into the form's values after a stale edit, where their shapes differ. */
  fromServer?(current: unknown): Input;
}

/** Each message in a tree of errors, with its path. */
function listErrors(tree: unknown, path: string[] = []): [string, string][] {
  if (typeof tree !== 'object' || tree === null) {
    return [];
  }
  if ('message' in tree && typeof tree.message === 'string') {
    return [[path.join('.'), tree.message]];
  }
  return Object.entries(tree).flatMap(([key, branch]) =>
    listErrors(branch, [...path, key]),
  );
}

/** A form checked by one of the contract's schemas, which also shows what the server refuses. */
export function useApiForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  {
    defaultValues,
    onSubmit,
    fromServer,
  }: Options<NoInfer<Input>, NoInfer<Output>>,
) {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState<string>();
  const [boundNames] = useState(() => new Set<string>());
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const values = form.watch();
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;

  function showRefusal(error: unknown) {
    if (error instanceof ApiError && error.current) {
      form.reset(fromServer?.(error.current) ?? (error.current as Input));
      setRefusal(t('common.form.stale'));
    } else if (
      error instanceof ApiError &&
      Object.keys(error.fields).length > 0
    ) {
      for (const [name, message] of Object.entries(error.fields)) {
        form.setError((name || 'root') as FieldPath<Input>, { message });
      }
    } else {
      setRefusal(messageOf(error));
    }
  }

  function submit() {
    if (!isSubmitting) {
      setRefusal(undefined);
      form.handleSubmit(async checked => {
        try {
          await onSubmit(checked);
        } catch (error) {
          showRefusal(error);
        }
      })();
    }
  }

  /** The props that tie a control to a value: `<TextField label=… {...form.field('name')} />`. */
  function field<Name extends FieldPath<Input>>(name: Name) {
    boundNames.add(name);
    return {
      value: get(values, name) as FieldPathValue<Input, Name>,
      error: listErrors(get(errors, name)).at(0)?.[1],
      onChange(value: FieldPathValue<Input, Name> | undefined) {
        form.setValue(name, value as FieldPathValue<Input, Name>, {
          shouldDirty: true,
        });
        // One field can cure another's error, as a start time does an end's.
        if (isSubmitted) {
          form.trigger();
        }
      },
    };
  }

  function describeErrors() {
    const all = listErrors(errors);
    const unseen = all.find(
      ([path]) =>
        ![...boundNames].some(name => `${path}.`.startsWith(`${name}.`)),
    );
    return (
      unseen?.[1] ?? (all.length > 0 ? t('common.form.checkFields') : undefined)
    );
  }

  const status: FormStatus = {
    submit,
    isDirty,
    isSubmitting,
    problem: refusal ?? describeErrors(),
  };
  return { ...status, values, field, reset: form.reset };
}
