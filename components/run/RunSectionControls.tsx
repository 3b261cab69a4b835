import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { RunSectionState } from '@/hooks/jobs/useRunSection';

export function RunSectionHeading({
  section,
  otherSection,
  toggleSection,
}: RunSectionState): ReactNode {
  if (!section) return null;
  return (
    <Row>
      <Text grow role="heading" variant="section">
        {section.title}
      </Text>
      {otherSection && (
        <Button
          size="compact"
          variant="text"
          label={`${otherSection.title} (${otherSection.jobs.length})`}
          onPress={toggleSection}
        />
      )}
    </Row>
  );
}

export function ShowMoreButton({
  overflowCount,
  isExpanded,
  toggleExpanded,
}: RunSectionState): ReactNode {
  if (overflowCount === 0) return null;
  return (
    <Button
      size="compact"
      variant="text"
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      label={isExpanded ? 'Show fewer' : `Show ${overflowCount} more`}
      onPress={toggleExpanded}
    />
  );
}
