import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useCloseScreen, type NextScreen } from '../../navigation/use-close-screen';
import { useServices } from '../../services-context';
import { useConfirmDiscard } from '../use-confirm';
import { useDraftStorage } from './draft-storage';

interface FormDraft {
  /** After a successful submit: discards the draft, shows the toast and closes the screen. */
  closeForm: (toastTitle: string, nextScreen?: NextScreen) => void;
  /** Call after a successful submit that leaves the screen open. */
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
  const closeScreen = useCloseScreen();
  const confirmDiscard = useConfirmDiscard();
  const draftStorage = useDraftStorage<Values>(draftName);
  const isClosedRef = useRef(false);
  const hasDraftRef = useRef(false);
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    const draft = draftStorage.read();
    hasDraftRef.current = draft !== null;
    // A draft that an earlier release saved can lack a field, which then keeps its initial value.
    if (draft !== null) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });

    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (isClosedRef.current) return;
        draftStorage.write(values);
        hasDraftRef.current = true;
      },
    });
  }, [draftStorage, getValues, reset, subscribe]);

  function discardDraft(): void {
    isClosedRef.current = true;
    draftStorage.remove();
  }

  function closeForm(toastTitle: string, nextScreen?: NextScreen): void {
    discardDraft();
    dialogs.showToast(toastTitle);
    closeScreen(nextScreen);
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
