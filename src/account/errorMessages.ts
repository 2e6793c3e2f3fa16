import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, NetworkError } from '../api/errors';
import { MIN_PASSWORD_LENGTH } from './credentials';

const KNOWN_CODES = [
  'email_refused',
  'magic_link_expired',
  'magic_link_invalid',
  'magic_link_used',
  'mail_unavailable',
  'password_not_set',
  'password_too_short',
  'session_expired',
  'wrong_password',
] as const;

/** Returns a function that puts a failed account request into the writer's words. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation('account');

  return useCallback(
    error => {
      if (error instanceof NetworkError) {
        return t('errors.network');
      }
      if (!(error instanceof ApiError)) {
        return t('errors.device');
      }
      if (error.status === 429) {
        const count = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
        return t('errors.rateLimited', { count });
      }
      const code = KNOWN_CODES.find(knownCode => knownCode === error.code);
      return code
        ? t(`errors.${code}`, { minLength: MIN_PASSWORD_LENGTH })
        : t('errors.server');
    },
    [t],
  );
}
