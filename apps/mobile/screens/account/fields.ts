import type { FieldProps } from '@/components/Field';

type Keyboard = Omit<FieldProps, 'label'>;

export const NAME: Keyboard = {
  icon: 'person-outline',
  autoComplete: 'name',
  autoCapitalize: 'words',
};

export const PHONE: Keyboard = { icon: 'call-outline', autoComplete: 'tel', inputMode: 'tel' };

export const EMAIL: Keyboard = {
  icon: 'mail-outline',
  autoComplete: 'email',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const PASSWORD: Keyboard = {
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'go',
};

/** Makes the keyboard's return key go on to another field. */
export const thenFocus = (focus: () => void): Keyboard => ({
  enterKeyHint: 'next',
  blurOnSubmit: false,
  onSubmitEditing: focus,
});
