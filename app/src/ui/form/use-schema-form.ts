import { type, type ArkError, type ArkErrors } from '@wind-band/contract/schema';
import type { TFunction } from 'i18next';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface FormSchema<Input, Output> {
  (data: unknown): NoInfer<Output> | ArkErrors;
  inferIn: Input;
  infer: Output;
}

function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  return Array.isArray(value) ? value.length === 0 : value === undefined || value === null || value === false;
}

function describeIssue(issue: ArkError, value: unknown, t: TFunction): string {
  if (isBlank(value)) return t('validation.required');
  switch (issue.code) {
    case 'maxLength':
      return t(Array.isArray(value) ? 'validation.maxCount' : 'validation.maxLength', { limit: issue.rule });
    case 'minLength':
    case 'min':
    case 'max':
      return t(`validation.${issue.code}`, { limit: issue.rule });
    default:
      return t('validation.invalid');
  }
}

/** A form that a schema from the contract validates on submit. `handleSubmit` receives the schema's output. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: FormSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();

  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver(values) {
      const result = schema(values);
      if (!(result instanceof type.errors)) return { values: result, errors: {} };

      const errors: FieldErrors<Input> = {};
      for (const issue of result.issues) {
        const path = issue.path.map(String).join('.');
        set(errors, path, { type: issue.code, message: describeIssue(issue, get(values, path), t) });
      }
      return { values: {}, errors };
    },
  });
}
