import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/fields';
import { IconButton } from '@/components/ui/IconButton';
import type { TextFieldProps } from '@/components/ui/TextField';

type FieldProps = Omit<TextFieldProps, 'value' | 'onChange'>;

export function EmailField(props: Partial<FieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('account:email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** A password or passphrase, with a button that reveals it. */
export function SecretField(props: FieldProps & { name: string }): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color="muted"
          label={t(isRevealed ? 'account:hideSecret' : 'account:showSecret', {
            label: props.label,
          })}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
