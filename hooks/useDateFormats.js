import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { formatTimestamp, getDayStart } from '../utils/formatDates';

export function useDateFormats() {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();

  const formatTime = (timestamp) => formatTimestamp(timestamp, 'time', i18n.language);
  const formatDate = (timestamp) => formatTimestamp(timestamp, 'date', i18n.language);
  const formatDateTime = (timestamp) => formatTimestamp(timestamp, 'dateTime', i18n.language);
  const isToday = (timestamp) => getDayStart(timestamp) === getDayStart(clock.now());

  /** "Today", "Yesterday" or the date. */
  function formatDay(timestamp) {
    if (isToday(timestamp)) {
      return t('common.today');
    }
    const isYesterday = getDayStart(timestamp) === getDayStart(getDayStart(clock.now()) - 1);
    return isYesterday ? t('common.yesterday') : formatDate(timestamp);
  }

  /** The time for today, else the day and month. */
  function formatTimeOrDay(timestamp) {
    return formatTimestamp(timestamp, isToday(timestamp) ? 'time' : 'shortDate', i18n.language);
  }

  return { formatTime, formatDate, formatDateTime, formatDay, formatTimeOrDay };
}
