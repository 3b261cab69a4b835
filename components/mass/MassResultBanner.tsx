import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import {
  findOverloads,
  formatOverload,
  type MassLimits,
  type Weights,
} from '@/server/src/domain/mass';

interface MassResultBannerProps {
  weights: Weights;
  limits: MassLimits;
  hasFailedCml: boolean;
}

/** Says why the truck cannot depart, as the driver types. */
export function MassResultBanner(props: MassResultBannerProps): ReactNode {
  const [overload, ...otherOverloads] = findOverloads(props.weights, props.limits);
  if (overload) {
    const suffix = otherOverloads.length > 0 ? `, and ${otherOverloads.length} more` : '';
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={`${formatOverload(overload)}${suffix}`}
        message="Adjust the load and weigh again to depart."
      />
    );
  }
  if (!props.hasFailedCml) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title="The mass checklist failed"
      message="Pass it to depart."
    />
  );
}
