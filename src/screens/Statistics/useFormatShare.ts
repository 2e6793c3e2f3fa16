import { useTranslation } from 'react-i18next';

/** Returns a function that writes `count` as a whole percentage of `total`. */
export function useFormatShare(): (count: number, total: number) => string {
  const { t } = useTranslation('tools');
  return (count, total) => {
    const value = total === 0 ? 0 : Math.round((count / total) * 100);
    return value === 0 && count > 0
      ? t('statistics.underOnePercent')
      : t('statistics.percent', { value });
  };
}
