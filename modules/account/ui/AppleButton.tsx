import * as Apple from 'expo-apple-authentication';
import { newId } from '@/lib/ids';
import { radius, TOUCH_TARGET, useIsDark } from '@/lib/theme';
import type { ProviderToken } from '@/schemas/account';

interface AppleButtonProps {
  onToken: (token: ProviderToken) => void;
  onFailure: () => void;
}

export function AppleButton({ onToken, onFailure }: AppleButtonProps) {
  async function signIn() {
    const nonce = newId();
    const requestedScopes = [Apple.AppleAuthenticationScope.EMAIL];
    try {
      const { identityToken } = await Apple.signInAsync({ nonce, requestedScopes });
      if (identityToken) onToken({ provider: 'apple', idToken: identityToken, nonce });
      else onFailure();
    } catch (error) {
      if ((error as { code?: string }).code !== 'ERR_REQUEST_CANCELED') onFailure();
    }
  }
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle[useIsDark() ? 'WHITE' : 'BLACK']}
      cornerRadius={radius.medium}
      style={{ height: TOUCH_TARGET }}
      onPress={() => void signIn()}
    />
  );
}
