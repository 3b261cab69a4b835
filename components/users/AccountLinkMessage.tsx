import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/hooks/session/useAccount';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useRuntime';
import type { AccountLink, User } from '@/services/api/generated/api.schemas';
import { formatDayAndTime } from '@/utils/dateFormat';
import { showToast } from '@/utils/toast';
import { formatLinkMessage } from '@/utils/userFormat';

export interface IssuedLink {
  user: User;
  link: AccountLink;
}

export function LinkMessageCard({ user, link }: IssuedLink): ReactNode {
  const company = useCompany();
  const today = useToday();
  return (
    <Card variant="receipt">
      <Text selectable>{formatLinkMessage(user, company.name, link.url)}</Text>
      <Divider dashed />
      <DetailRow
        label="Link expires"
        value={formatDayAndTime(link.expiresAt, company.timeZone, today)}
      />
    </Card>
  );
}

export function ShareLinkButton({ user, link }: IssuedLink): ReactNode {
  const { textSharing } = useServices();
  const company = useCompany();

  function shareLink(): void {
    textSharing
      .shareText(formatLinkMessage(user, company.name, link.url))
      .catch(() => showToast('danger', "Couldn't share", 'Press and hold the message to copy it.'));
  }

  return <Button icon="share-outline" label="Share link" onPress={shareLink} />;
}
