import type { UserRole } from '@/services/api/generated/api.schemas';
import type { PushMessage } from '@/services/push/pushGateway';

/** What the dev panel can push, by button label. A script stores nothing on the server. */
export const PUSH_SCRIPTS: Record<UserRole, Record<string, PushMessage>> = {
  driver: {
    'Push a message': {
      id: 'script.message',
      title: 'Scripted message',
      body: 'Gate 2 is closed. Use gate 4.',
      href: '/driver/messages',
      spokenText: 'Scripted message. Gate 2 is closed. Use gate 4.',
    },
    'Push a run change': {
      id: 'script.run',
      title: 'Scripted run change',
      body: '2 jobs reordered',
      href: '/driver/run',
      spokenText: 'Scripted run change. 2 jobs reordered',
    },
  },
  allocator: {
    'Push a message': {
      id: 'script.message',
      title: 'Scripted message',
      body: 'Six trucks ahead of me at the weighbridge.',
      href: '/allocator/messages',
      spokenText: 'Scripted message. Six trucks ahead of me at the weighbridge.',
    },
    'Push an alert': {
      id: 'script.alert',
      title: 'Scripted alert',
      body: 'Breakdown',
      href: '/allocator/alerts',
    },
  },
};
