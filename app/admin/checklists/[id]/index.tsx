import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '@/components/admin/MissingRecordScreen';
import { ReferenceDetailScreen } from '@/components/admin/ReferenceDetailScreen';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { CHECKLIST_TYPE_LABELS } from '@/constants/adminLabels';
import { useRecord, useRecordList } from '@/hooks/sync/useRecords';
import { canArchiveTemplate, listReplacedTemplates } from '@/server/src/domain/checklistTemplates';
import { describeExpectedAnswer } from '@/utils/adminFormat';
import { buildEditHref } from '@/utils/adminNavigation';
import { joinDetails } from '@/utils/textFormat';

export default function TemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const template = useRecord('checklistTemplates', id);
  const templates = useRecordList('checklistTemplates');
  if (!template) return <MissingRecordScreen entityType="checklistTemplates" />;

  const { label, usage } = CHECKLIST_TYPE_LABELS[template.type];
  const [replacedTemplate] = listReplacedTemplates(templates, template);
  const isMandatory = template.archivedAt === null && !canArchiveTemplate(template);
  return (
    <ReferenceDetailScreen
      entityType="checklistTemplates"
      record={template}
      summary={joinDetails(label !== template.name && label, usage)}
      hasArchiveButton={!isMandatory}
      restoreWarning={
        replacedTemplate &&
        `Drivers use one checklist of this type, so “${replacedTemplate.name}” will be archived.`
      }
    >
      {isMandatory && (
        <Banner
          tone="info"
          icon="lock-closed-outline"
          title="Every shift needs a pre-start"
          message="Edit this one, or add another to replace it."
        />
      )}
      {template.items.map((item, index) => (
        <Card
          key={item.id}
          padding="md"
          onPress={() =>
            router.push(`${buildEditHref('checklistTemplates', id)}?itemIndex=${index}`)
          }
        >
          <Row>
            <Tile text={String(index + 1)} />
            <Column grow gap="xxs">
              <Text variant="item">{item.prompt}</Text>
              <Row wrap gap="sm">
                <Text color="muted">{describeExpectedAnswer(item)}</Text>
                {item.critical && <Badge tone="danger" label="Critical" />}
              </Row>
            </Column>
          </Row>
        </Card>
      ))}
    </ReferenceDetailScreen>
  );
}
