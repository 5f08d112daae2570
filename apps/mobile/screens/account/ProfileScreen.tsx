import { contactSchema, type Profile } from '@dpr/domain/wire/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { QuestionDialog } from '@/components/Dialog';
import { FormField } from '@/components/FormField';
import { ListRow } from '@/components/ListRow';
import { MenuButton } from '@/components/MenuButton';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { AverageRating } from '@/components/PersonCard';
import { Text } from '@/components/Text';
import { deleteAccount, editProfile, refreshProfile } from '@/lib/account';
import { errorMessage } from '@/lib/errors';
import { NAME, PHONE, thenFocus } from './fields';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  // A rating may have come in. With no signal, the stored profile stands.
  useFocusEffect(useCallback(() => void refreshProfile().catch(() => undefined), []));

  return (
    <Page title={t('account.profile')} left={<MenuButton />}>
      <View className="items-center gap-1">
        <Avatar name={profile.name} size={80} />
        <Text variant="heading" className="mt-2 max-w-full text-center">
          {profile.name}
        </Text>
        <Text variant="small" tone="muted" className="max-w-full text-center">
          {profile.email}
        </Text>
        <View className="flex-row gap-1">
          <AverageRating average={profile.rating_avg} />
          {profile.rating_count > 0 && (
            <Text variant="small" tone="muted">
              {t('account.ratingCount', { count: profile.rating_count })}
            </Text>
          )}
        </View>
      </View>
      <ContactForm profile={profile} />
      <Divider />
      <View>
        <SignOutRow />
        <DeleteAccountRow />
      </View>
    </Page>
  );
}

function ContactForm({ profile: { name, phone } }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setFocus, formState } = useForm({
    resolver: zodResolver(contactSchema),
    values: { name, phone },
  });
  const save = useMutation({ mutationFn: editProfile });
  const submit = handleSubmit((contact) =>
    save.mutate(contact, { onSuccess: () => reset(contact) }),
  );
  return (
    <>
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
        onSubmitEditing={() => submit()}
      />
      {save.isError && <Notice tone="danger" message={errorMessage(save.error)} />}
      {save.isSuccess && !formState.isDirty && (
        <Notice tone="success" message={t('account.saved')} />
      )}
      <Button
        label={t('account.save')}
        disabled={!formState.isDirty}
        busy={save.isPending}
        onPress={submit}
      />
    </>
  );
}

function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({ mutationFn: deleteAccount });
  return (
    <>
      <ListRow
        destructive
        icon="trash-outline"
        label={t('account.delete')}
        onPress={() => {
          deletion.reset();
          setAsking(true);
        }}
      />
      <QuestionDialog
        destructive
        visible={asking}
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage')}
        confirmLabel={t('account.deleteConfirm')}
        busy={deletion.isPending}
        error={deletion.isError ? errorMessage(deletion.error) : undefined}
        onConfirm={deletion.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
