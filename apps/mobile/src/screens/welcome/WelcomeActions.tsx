import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { AppleSignInButton } from '../../components/account/AppleSignInButton';
import { Button } from '../../components/controls/Button';
import { useAppleSignIn, useIsAppleSignInAvailable } from '../../hooks/account/authentication';
import { useUpdatePreferences } from '../../hooks/preferences';
import { useDependencies } from '../../hooks/useDependencies';

export function WelcomeActions(): ReactNode {
  const navigation = useNavigation();
  const { hasServer } = useDependencies();
  const updatePreferences = useUpdatePreferences();
  const appleSignIn = useAppleSignIn();
  const isAppleAvailable = useIsAppleSignInAvailable();

  return (
    <>
      {hasServer && isAppleAvailable && (
        <AppleSignInButton isBusy={appleSignIn.isPending} onPress={() => appleSignIn.mutate()} />
      )}
      {hasServer && (
        <Button
          label="Continue with email"
          icon={Mail}
          variant="secondary"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <Button
        label="Continue without account"
        variant={hasServer ? 'plain' : 'primary'}
        onPress={() => updatePreferences.mutate({ hasSeenWelcome: true })}
      />
    </>
  );
}
