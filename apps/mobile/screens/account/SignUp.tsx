import { signupSchema } from '@dpr/domain/wire/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { signUp } from '@/lib/account';
import { errorMessage, hasCode } from '@/lib/errors';
import { EntrancePage } from './EntrancePage';
import { EMAIL, NAME, PASSWORD, PHONE, thenFocus } from './fields';

export function SignUp({ onSwitch }: { onSwitch: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signupSchema),
    defaultValues: { name: '', phone: '', email: '', password: '' },
  });
  const signup = useMutation({
    mutationFn: signUp,
    onError: (error) => {
      if (hasCode(error, 'email_taken'))
        setError('email', { message: error.message }, { shouldFocus: true });
    },
  });
  const submit = handleSubmit((values) => signup.isPending || signup.mutate(values));

  return (
    <EntrancePage
      title={t('account.signUpTitle')}
      intro={t('account.signUpIntro')}
      other={{ question: t('account.hasAccount'), label: t('account.signIn'), onPress: onSwitch }}
    >
      <FormField
        control={control}
        name="name"
        label={t('account.name')}
        {...NAME}
        {...thenFocus(() => setFocus('phone'))}
      />
      <FormField
        control={control}
        name="phone"
        label={t('account.phone')}
        {...PHONE}
        {...thenFocus(() => setFocus('email'))}
      />
      <FormField
        control={control}
        name="email"
        label={t('account.email')}
        {...EMAIL}
        {...thenFocus(() => setFocus('password'))}
      />
      <FormField
        control={control}
        name="password"
        label={t('account.password')}
        hint={t('account.passwordHint')}
        {...PASSWORD}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      {signup.isError && !hasCode(signup.error, 'email_taken') && (
        <Notice tone="danger" message={errorMessage(signup.error)} />
      )}
      <Button
        className="mt-2"
        label={t('account.signUp')}
        busy={signup.isPending}
        onPress={submit}
      />
    </EntrancePage>
  );
}
