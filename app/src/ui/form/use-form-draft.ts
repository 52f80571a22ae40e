import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useServices } from '../../services-context';
import { useConfirmDiscard } from '../use-confirm';
import { useDraftStorage } from './draft-storage';

interface FormDraft {
  /** After a successful submit: discards the draft, shows the toast and returns to the previous screen. */
  closeForm: (toastTitle: string) => void;
  /** Call after a successful submit that does not return to the previous screen. */
  discardDraft: () => void;
  /** Call before leaving the screen, to keep the draft for the next visit without a confirmation. */
  keepDraft: () => void;
}

/**
 * Protects a screen's form: saves its input on every change, restores it after a killed process, and asks before
 * the user leaves with unsaved changes. Never use it for a form that holds a password.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  draftName: string,
  form: UseFormReturn<Values, unknown, Output>,
): FormDraft {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const draftStorage = useDraftStorage<Values>(draftName);
  const isClosedRef = useRef(false);
  const hasDraftRef = useRef(false);
  const { reset, subscribe } = form;

  useEffect(() => {
    const draft = draftStorage.read();
    hasDraftRef.current = draft !== null;
    if (draft !== null) reset(draft, { keepDefaultValues: true });

    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (isClosedRef.current) return;
        draftStorage.write(values);
        hasDraftRef.current = true;
      },
    });
  }, [draftStorage, reset, subscribe]);

  function discardDraft(): void {
    isClosedRef.current = true;
    draftStorage.remove();
  }

  function closeForm(toastTitle: string): void {
    discardDraft();
    dialogs.showToast(toastTitle);
    navigation.goBack();
  }

  function keepDraft(): void {
    isClosedRef.current = true;
  }

  const { isDirty } = form.formState;
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        // A draft that this form neither read nor wrote belongs to the same form in another tab.
        if (!isDirty && hasDraftRef.current) draftStorage.remove();
      }),
    [draftStorage, isDirty, navigation],
  );

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosedRef.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
      discardDraft();
      navigation.dispatch(data.action);
    });
  });

  return { closeForm, discardDraft, keepDraft };
}
