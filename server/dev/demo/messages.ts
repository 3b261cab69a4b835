import { randomUUID } from 'node:crypto';
import { markMessagesRead, sendMessage } from '../../src/modules/messages/service.ts';
import { DemoActor } from './actor.ts';
import type { DemoCompany } from './company.ts';

interface DemoMessage {
  from: 'driver' | 'allocator';
  minutesAgo: number;
  body: string;
  isUnread?: boolean;
}

const DEMO_THREADS: Record<string, DemoMessage[]> = {
  'Driver One': [
    { from: 'allocator', minutesAgo: 1100, body: "You're on Harbour Link tomorrow, five loads." },
    { from: 'driver', minutesAgo: 1090, body: 'OK' },
    { from: 'driver', minutesAgo: 34, body: 'A bit stuck in the body on that one. It was wet.' },
    { from: 'allocator', minutesAgo: 31, body: "Thanks, I'll let the customer know." },
    {
      from: 'allocator',
      minutesAgo: 6,
      body: 'Bay 3 at Eastern Plant is closed. Tip the sand in bay 5.',
      isUnread: true,
    },
  ],
  'Driver Two': [
    { from: 'allocator', minutesAgo: 52, body: 'Can you fit in a sixth load today?' },
    { from: 'driver', minutesAgo: 47, body: 'Yes, after my rest.' },
    { from: 'allocator', minutesAgo: 45, body: "Thanks. It's on your run." },
  ],
  'Driver Three': [
    { from: 'allocator', minutesAgo: 20, body: "What's your ETA?" },
    {
      from: 'driver',
      minutesAgo: 9,
      body: 'Six trucks ahead of me at the loader.',
      isUnread: true,
    },
    { from: 'driver', minutesAgo: 8, body: 'Probably another 25 minutes.', isUnread: true },
  ],
  'Driver Five': [{ from: 'driver', minutesAgo: 1500, body: 'Fuelled up and parked in the yard.' }],
};

async function sendDemoMessage(
  company: DemoCompany,
  driverName: string,
  { from, minutesAgo, body, isUnread }: DemoMessage,
): Promise<void> {
  const time = company.now.minus({ minutes: minutesAgo });
  const driver = new DemoActor(company, driverName, time);
  const allocator = new DemoActor(company, 'Allocator One', time);
  const [sender, recipient] = from === 'driver' ? [driver, allocator] : [allocator, driver];
  const id = randomUUID();
  const input = { threadDriverId: driver.userId, body, sentAt: sender.now };
  await sender.mutate((mutation) => sendMessage(mutation, id, input));
  if (!isUnread) await recipient.mutate((mutation) => markMessagesRead(mutation, [id]));
}

export async function seedMessages(company: DemoCompany): Promise<void> {
  for (const [driverName, messages] of Object.entries(DEMO_THREADS)) {
    for (const message of messages) await sendDemoMessage(company, driverName, message);
  }
}
