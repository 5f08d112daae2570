import { loginSchema } from '@dpr/domain/wire/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { signIn } from '@/lib/account';
import { errorMessage } from '@/lib/errors';
import { useSession } from '@/stores/session';
import { EntrancePage } from './EntrancePage';
import { EMAIL, PASSWORD, thenFocus } from './fields';

export function SignIn({ onSwitch }: { onSwitch: () => void }): ReactElement {
  const { t } = useTranslation();
  const expired = useSession((session) => session.expired);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: '', password: '' },
  });
  const login = useMutation({ mutationFn: signIn });
  const submit = handleSubmit((values) => login.isPending || login.mutate(values));

  return (
    <EntrancePage
      title={t('account.signIn')}
      intro={t('account.signInIntro')}
      other={{ question: t('account.noAccount'), label: t('account.signUp'), onPress: onSwitch }}
    >
      {expired && login.isIdle && <Notice message={t('account.expired')} />}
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
        {...PASSWORD}
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      {login.isError && <Notice tone="danger" message={errorMessage(login.error)} />}
      <Button
        className="mt-2"
        label={t('account.signIn')}
        busy={login.isPending}
        onPress={submit}
      />
    </EntrancePage>
  );
}
