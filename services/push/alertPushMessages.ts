import { ALERT_KIND_LABELS } from '@/constants/alertLabels';
import type { Records } from '@/services/sync/records';
import { formatCount, joinDetails } from '@/utils/textFormat';
import type { PushMessage } from './pushGateway';

/** Returns at most one push message, for the open urgent alerts that `previous` lacks. */
export function listAlertPushMessages(previous: Records, records: Records): PushMessage[] {
  if (records.alerts === previous.alerts) return [];
  const messages = Object.values(records.alerts)
    .filter((alert) => alert.priority === 'high' && !alert.resolvedAt && !previous.alerts[alert.id])
    .map((alert) => ({
      id: `alert.${alert.id}`,
      title: joinDetails(ALERT_KIND_LABELS[alert.kind].title, records.users[alert.driverId]?.name),
      body: alert.detail,
      href: `/allocator/alerts/${alert.id}`,
    }));
  if (messages.length <= 1) return messages;
  return [
    {
      id: 'alerts',
      title: formatCount(messages.length, 'urgent alert'),
      body: messages.map((message) => message.title).join('\n'),
      href: '/allocator/alerts',
    },
  ];
}
