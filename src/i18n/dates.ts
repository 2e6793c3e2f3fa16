import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';

type Timestamp = Date | number | string;

interface DateFormatters {
  /** "4 Jan", with the year when it is not the current one. */
  formatDate(timestamp: Timestamp): string;
  /** "Today, 9:32" or "4 Jan, 9:32". */
  formatDateTime(timestamp: Timestamp): string;
  /** "just now", "2 min ago", "yesterday" or "4 Jan". */
  formatRelativeTime(timestamp: Timestamp): string;
}

// These follow the device's region. Constructing one is slow on Hermes, so each is built once.
const dayFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
});
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});

function formatDate(timestamp: Timestamp): string {
  return (isThisYear(timestamp) ? dayFormat : dayAndYearFormat).format(
    new Date(timestamp),
  );
}

export function useDateFormatters(): DateFormatters {
  const { t } = useTranslation();

  function formatDateTime(timestamp: Timestamp): string {
    const time = timeFormat.format(new Date(timestamp));
    if (isToday(timestamp)) {
      return t('time.todayAt', { time });
    }
    if (isYesterday(timestamp)) {
      return t('time.yesterdayAt', { time });
    }
    return t('time.dateAt', { date: formatDate(timestamp), time });
  }

  function formatRelativeTime(timestamp: Timestamp): string {
    const minuteCount = differenceInMinutes(Date.now(), timestamp);
    if (minuteCount < 1) {
      return t('time.justNow');
    }
    if (minuteCount < 60) {
      return t('time.minutesAgo', { count: minuteCount });
    }
    if (isToday(timestamp)) {
      return t('time.hoursAgo', {
        count: differenceInHours(Date.now(), timestamp),
      });
    }
    return isYesterday(timestamp) ? t('time.yesterday') : formatDate(timestamp);
  }

  return { formatDate, formatDateTime, formatRelativeTime };
}
