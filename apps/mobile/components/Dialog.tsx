import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, GuardedButton } from './Button';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet: at the foot of a phone, in the middle of a wide window. */
export function Dialog({ visible, title, onClose, children }: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 items-center justify-end bg-scrim md:justify-center"
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0"
        />
        <View
          className="max-h-[88%] w-full max-w-page rounded-t-sheet bg-white md:rounded-sheet"
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center gap-3 pb-2 pl-5 pr-4 pt-5">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-5 pb-5"
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface QuestionDialogProps extends Omit<DialogProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
}

export function QuestionDialog({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy,
  error,
  onConfirm,
  ...dialog
}: QuestionDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog}>
      <Text tone="muted" className="mb-2">
        {message}
      </Text>
      {error ? <Notice tone="danger" message={error} /> : null}
      <GuardedButton
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="outline"
        onPress={dialog.onClose}
      />
    </Dialog>
  );
}
