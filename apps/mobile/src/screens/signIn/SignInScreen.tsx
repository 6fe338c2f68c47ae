import type { CodePurpose, Credentials } from '@concert-history/protocol/account';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AppleSignInButton } from '../../components/account/AppleSignInButton';
import { CredentialFields } from '../../components/account/CredentialFields';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { Button } from '../../components/controls/Button';
import { FormScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { signInFormSchema } from '../../domain/forms/accountForms';
import {
  useAppleSignIn,
  useIsAppleSignInAvailable,
  usePasswordSignIn,
} from '../../hooks/account/authentication';
import { useSession } from '../../hooks/useServiceContext';
import type { ScreenProps } from '../../navigation/routes/routeParameters';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const expiredAccountEmail = useSession().accountSession?.account.email;
  const passwordSignIn = usePasswordSignIn();
  const appleSignIn = useAppleSignIn();
  const isAppleAvailable = useIsAppleSignInAvailable();
  const form = useForm<Credentials>({
    defaultValues: { email: expiredAccountEmail ?? '', password: '' },
    resolver: yupResolver(signInFormSchema),
  });

  function submitForm(): void {
    if (!passwordSignIn.isPending)
      void form.handleSubmit((credentials) => passwordSignIn.mutate(credentials))();
  }

  function openCodeFlow(purpose: CodePurpose): void {
    navigation.navigate('NewCredentials', { purpose, email: form.getValues('email') });
  }

  return (
    <FormScreen>
      <FormIntroduction title="Sign in" message="Keep the same concerts on all your devices." />
      <CredentialFields form={form} isNewPassword={false} onSubmit={submitForm} />
      <View>
        <Button label="Sign in" isBusy={passwordSignIn.isPending} onPress={submitForm} />
        <Button label="Forgot your password?" variant="plain" onPress={() => openCodeFlow('passwordReset')} />
      </View>
      <Section title="Or">
        <Button label="Create an account" variant="secondary" onPress={() => openCodeFlow('registration')} />
        {isAppleAvailable && (
          <AppleSignInButton isBusy={appleSignIn.isPending} onPress={() => appleSignIn.mutate()} />
        )}
      </Section>
    </FormScreen>
  );
}
