import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/hooks';
import { getAiUsedToday } from '../account/usage';

interface Allowance {
  /** What remains, such as "2 of 3 today · 30 credits". */
  summary: string;
  isExhausted: boolean;
}

/** For display only: the server enforces the allowance. */
export function useAllowance(): Allowance {
  const { t } = useTranslation('ai');
  const profile = useProfile();
  const { tier, aiDailyLimit, welcomeCredits } = profile;

  if (tier === 'pro') {
    return { summary: t('allowance.unlimited'), isExhausted: false };
  }
  const remainingCount = aiDailyLimit - getAiUsedToday(profile);
  return {
    summary: t('allowance.remaining', {
      remainingCount,
      limit: aiDailyLimit,
      count: welcomeCredits,
    }),
    isExhausted: remainingCount <= 0 && welcomeCredits === 0,
  };
}
