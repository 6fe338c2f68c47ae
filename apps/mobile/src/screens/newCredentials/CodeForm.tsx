import type { CodePurpose, Credentials } from '@concert-history/protocol/account';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@concert-history/protocol/limits';
import { yupResolver } from '@hookform/resolvers/yup';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { Button } from '../../components/controls/Button';
import { AppTextInput } from '../../components/forms/AppTextInput';
import { FieldError } from '../../components/forms/FieldError';
import { RowCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/ScrollScreen';
import { displayFonts } from '../../components/theme';
import { codeFormSchema } from '../../domain/forms/accountForms';
import { useConfirmEmailCode, useRequestEmailCode } from '../../hooks/account/authentication';

interface CodeFormProps {
  purpose: CodePurpose;
  credentials: Credentials;
  onChangeEmail: () => void;
}

export function CodeForm({ purpose, credentials, onChangeEmail }: CodeFormProps): ReactNode {
  const requestCode = useRequestEmailCode();
  const confirmCode = useConfirmEmailCode();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { code: '' },
    resolver: yupResolver(codeFormSchema),
  });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });

  // Going back returns to the first step, which still holds the password.
  usePreventRemove(true, onChangeEmail);

  function sendConfirmation({ code }: { code: string }): void {
    confirmCode.mutate(
      { ...credentials, purpose, code },
      {
        onSuccess: (status) =>
          status === 'invalidCode' &&
          setError('code', { message: 'That code is wrong or has expired. Check it, or ask for a new one.' }),
      },
    );
  }

  function submitForm(): void {
    if (!confirmCode.isPending) void handleSubmit(sendConfirmation)();
  }

  function changeCode(code: string): void {
    onChange(code);
    if (codeFormSchema.isValidSync({ code })) submitForm();
  }

  function resendCode(): void {
    requestCode.mutate(
      { email: credentials.email, purpose },
      { onSuccess: (status) => status === 'sent' && toast.success('A new email is on its way') },
    );
  }

  return (
    <FormScreen>
      <FormIntroduction
        title="Check your email"
        message={`Look for a code at ${credentials.email}. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <RowCard>
        <View>
          <AppTextInput
            ref={ref}
            label="Code"
            placeholder={'·'.repeat(EMAIL_CODE_LENGTH)}
            value={value}
            onChangeText={changeCode}
            inputMode="numeric"
            autoComplete="one-time-code"
            textContentType="oneTimeCode"
            autoFocus
            maxFontSizeMultiplier={1.3}
            style={styles.code}
          />
          <FieldError message={error?.message} />
        </View>
      </RowCard>
      <View>
        <Button label="Confirm" isBusy={confirmCode.isPending} onPress={submitForm} />
        <Button label="Send a new code" variant="plain" isBusy={requestCode.isPending} onPress={resendCode} />
        <Button label="Use another address" variant="plain" onPress={onChangeEmail} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 76, fontFamily: displayFonts.bold, fontSize: 34, letterSpacing: 8, textAlign: 'center' },
});
