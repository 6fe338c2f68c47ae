import type { Credentials } from '@concert-history/protocol/account';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CredentialFields } from '../../components/account/CredentialFields';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { Button } from '../../components/controls/Button';
import { FormScreen } from '../../components/layout/ScrollScreen';
import { newCredentialsFormSchema } from '../../domain/forms/accountForms';
import { useRequestEmailCode } from '../../hooks/account/authentication';
import type { ScreenProps } from '../../navigation/routes/routeParameters';
import { CodeForm } from './CodeForm';

const INTRODUCTIONS = {
  registration: {
    title: 'Create an account',
    message: 'It’s only for sync. We’ll email you a code to confirm your address.',
  },
  passwordReset: {
    title: 'Reset your password',
    message: 'Choose a new one. We’ll email you a code to confirm that it’s you.',
  },
};

/** Registration and password reset: both take an address and a new password, then an emailed code. */
export function NewCredentialsScreen({ route }: ScreenProps<'NewCredentials'>): ReactNode {
  const { purpose, email } = route.params;
  const requestCode = useRequestEmailCode();
  const [submittedCredentials, setSubmittedCredentials] = useState<Credentials>();
  const form = useForm<Credentials>({
    defaultValues: { email, password: '' },
    resolver: yupResolver(newCredentialsFormSchema),
  });

  function sendCode(credentials: Credentials): void {
    requestCode.mutate(
      { email: credentials.email, purpose },
      { onSuccess: (status) => status === 'sent' && setSubmittedCredentials(credentials) },
    );
  }

  function submitForm(): void {
    if (!requestCode.isPending) void form.handleSubmit(sendCode)();
  }

  if (submittedCredentials) {
    return (
      <CodeForm
        purpose={purpose}
        credentials={submittedCredentials}
        onChangeEmail={() => setSubmittedCredentials(undefined)}
      />
    );
  }
  return (
    <FormScreen>
      <FormIntroduction {...INTRODUCTIONS[purpose]} />
      <CredentialFields form={form} isNewPassword onSubmit={submitForm} />
      <Button label="Send me a code" isBusy={requestCode.isPending} onPress={submitForm} />
    </FormScreen>
  );
}
