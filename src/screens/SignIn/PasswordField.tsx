import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PASSWORD_LENGTH } from '../../account/credentials';
import { IconButton, TextField } from '../../components/ui';

type Props = ComponentProps<typeof TextField>;

export function PasswordField(props: Props): ReactElement {
  const { t } = useTranslation('account');
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      maxLength={MAX_PASSWORD_LENGTH}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          iconSize={18}
          color="mutedText"
          label={t(isRevealed ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
