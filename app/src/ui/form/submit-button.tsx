import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isOfflineAtom } from '../../api/state';
import { useFormatters } from '../../i18n/use-formatters';
import { Button, type ButtonProps } from '../button';
import { Column, Row } from '../layout';
import { Notice } from '../notice';
import { FieldErrorSummary } from './field';

interface SubmitButtonProps extends ButtonProps {
  /** The error of the mutation that the button starts. Give that mutation `meta.hasInlineError`. */
  error: Error | null;
  /** Shown below the error: the controls that resolve it, such as those of an edit conflict. */
  errorActions?: ReactNode;
  /** For a long form, where an invalid field can be out of view. */
  fieldErrors?: FieldErrors;
  /** A second way to submit, shown on the left: save as draft, reject. */
  secondaryAction?: ButtonProps;
}

/** Shows why the last submit failed. Offline, it is disabled with an explanation. */
export function SubmitButton({
  error,
  errorActions,
  fieldErrors = {},
  secondaryAction,
  ...button
}: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOffline = useAtomValue(isOfflineAtom);
  const isBlocked = isOffline || button.isPending === true || secondaryAction?.isPending === true;

  return (
    <Column gap="sm">
      {isOffline && <Notice message={t('offlineSubmit')} />}
      {!isOffline && error !== null && <Notice tone="danger" message={formatError(error)} />}
      {errorActions}
      <FieldErrorSummary errors={fieldErrors} />
      <Row gap="sm" align="stretch">
        {secondaryAction && (
          <Column flex={1}>
            <Button variant="secondary" {...secondaryAction} isDisabled={isBlocked || secondaryAction.isDisabled} />
          </Column>
        )}
        <Column flex={1}>
          <Button {...button} isDisabled={isBlocked || button.isDisabled} />
        </Column>
      </Row>
    </Column>
  );
}
