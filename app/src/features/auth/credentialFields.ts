import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@kinroam/domain/accounts';
import { t } from 'i18next';
import type { TextFieldProps } from '../../components/TextField';

type FieldProps = Omit<TextFieldProps, 'ref'> & { invalidMessage: string };

export function getEmailFieldProps(): FieldProps {
  return {
    label: t('auth.fields.email'),
    invalidMessage: t('auth.fields.emailInvalid'),
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
  };
}

export function getCurrentPasswordFieldProps(): FieldProps {
  return {
    label: t('auth.fields.password'),
    invalidMessage: t('auth.fields.passwordMissing'),
    isPassword: true,
    autoComplete: 'current-password',
    returnKeyType: 'go',
  };
}

export function getNewPasswordFieldProps(): FieldProps {
  const limits = { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH };
  return {
    label: t('auth.fields.password'),
    hint: t('auth.fields.passwordHint', limits),
    invalidMessage: t('auth.fields.passwordInvalid', limits),
    isPassword: true,
    autoComplete: 'new-password',
    returnKeyType: 'go',
  };
}
