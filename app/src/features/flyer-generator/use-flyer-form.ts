import { FlyerContent } from '@wind-band/contract/flyer-generator';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useDraftStorage } from '../../ui/form/draft-storage';
import { useSchemaForm } from '../../ui/form/use-schema-form';

type FlyerFormInput = typeof FlyerContent.inferIn;

function pickEditedFields(values: FlyerFormInput, defaultValues: Record<string, unknown>): Partial<FlyerFormInput> {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== defaultValues[name]));
}

/** Unlike useFormDraft, this stores only the edited fields and never discards them. The others follow the concert. */
export function useFlyerForm(
  concertId: string,
  defaultContent: FlyerContent,
): UseFormReturn<FlyerFormInput, unknown, FlyerContent> {
  const draftStorage = useDraftStorage<Partial<FlyerFormInput>>(`flyer-generator:${concertId}`);
  const [defaultValues] = useState(defaultContent);
  const form = useSchemaForm(FlyerContent, { ...defaultValues, ...draftStorage.read() });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draftStorage.write(pickEditedFields(values, defaultValues)),
      }),
    [defaultValues, draftStorage, subscribe],
  );
  return form;
}
