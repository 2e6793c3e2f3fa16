import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../account/hooks';
import { Notice } from '../../components/ui';
import { useDateFormatters } from '../../i18n/dates';

/** Tells a free profile that once had Pro what became of its data. */
export function LapseNotice(): ReactElement | null {
  const { t } = useTranslation('billing');
  const { formatDate } = useDateFormatters();
  const { proUntil } = useProfile();

  return proUntil === null ? null : (
    <Notice message={t('lapsed', { date: formatDate(proUntil) })} />
  );
}
