import type { UserRole } from './accounts.ts';

export const MAX_RECEIPT_MESSAGES = 500;

interface ThreadMessage {
  threadDriverId: string;
  senderId: string;
  readAt: string | null;
}

/** The thread of an archived or former driver stays readable, and takes no new messages. */
export function canReceiveMessages(user: { role: UserRole; archivedAt: string | null }): boolean {
  return user.role === 'driver' && user.archivedAt === null;
}

/** A thread has two sides: its driver, and all the allocators together. */
export function isIncomingMessage(message: ThreadMessage, userId: string): boolean {
  const isFromDriver = message.senderId === message.threadDriverId;
  return userId === message.threadDriverId ? !isFromDriver : isFromDriver;
}

export function isUnreadMessage(message: ThreadMessage, userId: string): boolean {
  return message.readAt === null && isIncomingMessage(message, userId);
}

/** Oldest first by the server's clock. Unsent messages go last, and a stable sort keeps their order. */
export function compareMessages(
  first: { receivedAt: string | null },
  second: { receivedAt: string | null },
): number {
  if (first.receivedAt && second.receivedAt)
    return Date.parse(first.receivedAt) - Date.parse(second.receivedAt);
  return Number(!first.receivedAt) - Number(!second.receivedAt);
}
