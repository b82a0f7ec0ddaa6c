import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks';
import {
  type IconName,
  ScreenFrame,
  type ScreenHeaderProps,
  StatusBanner,
  SubmitButton,
} from '../ui';
import { DiscardGuard } from './DiscardGuard';
import { FormContent } from './FormContent';

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenHeaderProps {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  submitIcon?: IconName;
  /** Blocks the submit button while a value is still being prepared. */
  isBusy?: boolean;
  /** True from the moment that the record is being deleted, when its changes no longer matter. */
  isDeleting?: boolean;
  /** A rejection is shown above the button, and the form keeps its values. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Leaves the screen after a successful submit. The default goes back. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A form with a fixed submit button that saves once, and a confirmation before changes are lost. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel,
  submitIcon = 'check-bold',
  isBusy = false,
  isDeleting = false,
  onSubmit,
  onSaved,
  children,
  ...headerProps
}: FormScreenProps<Values, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, errors, submitCount } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  const submission = useAction(
    form.handleSubmit(async (values) => {
      await onSubmit(values);
      setIsSaved(true);
    }),
  );

  // Navigates after the render that disables `DiscardGuard`.
  const leaveScreen = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  return (
    <ScreenFrame
      {...headerProps}
      footer={
        <>
          {!isEmpty(errors) && <StatusBanner tone="danger" message={t('validation.checkFields')} />}
          <SubmitButton
            label={submitLabel}
            icon={submitIcon}
            action={{ ...submission, isRunning: submission.isRunning || isBusy || isSaved }}
          />
        </>
      }
    >
      <FormContent submitCount={submitCount}>{children}</FormContent>
      <DiscardGuard hasChanges={isDirty && !isSaved && !isDeleting} />
    </ScreenFrame>
  );
}
