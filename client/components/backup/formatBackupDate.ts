import { formatDate } from '@/domain/calendar/dateFormats';
import { getDeviceDate } from '@/domain/calendar/dates';

export function formatBackupDate(timestamp: string): string {
  return formatDate(getDeviceDate(new Date(timestamp)));
}
