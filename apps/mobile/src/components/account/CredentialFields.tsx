import type { Credentials } from '@concert-history/protocol/account';
import { MIN_PASSWORD_LENGTH } from '@concert-history/protocol/limits';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { getNextKeyProps, TextField } from '../forms/TextField';
import { RowCard } from '../layout/Card';
import { layoutStyles } from '../theme';

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  isNewPassword: boolean;
  onSubmit: () => void;
}

const CURRENT_PASSWORD_PROPS = {
  label: 'Password',
  autoComplete: 'current-password',
  textContentType: 'password',
} as const;
const NEW_PASSWORD_PROPS = {
  label: 'New password',
  placeholder: `New password, ${MIN_PASSWORD_LENGTH}+ characters`,
  autoComplete: 'new-password',
  textContentType: 'newPassword',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
} as const;

export function CredentialFields({
  form: { control, setFocus },
  isNewPassword,
  onSubmit,
}: CredentialFieldsProps): ReactNode {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const fieldProps = { control, autoCapitalize: 'none', autoCorrect: false } as const;

  return (
    <RowCard>
      {/* Password managers pair a password with the field whose content type is `username`. */}
      <TextField
        {...fieldProps}
        name="email"
        label="Email"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        {...getNextKeyProps(() => setFocus('password'))}
      />
      <TextField
        {...fieldProps}
        {...(isNewPassword ? NEW_PASSWORD_PROPS : CURRENT_PASSWORD_PROPS)}
        name="password"
        icon={KeyRound}
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
        trailing={
          <View style={layoutStyles.centered}>
            <IconButton
              label={isPasswordVisible ? 'Hide the password' : 'Show the password'}
              icon={isPasswordVisible ? EyeOff : Eye}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          </View>
        }
      />
    </RowCard>
  );
}
