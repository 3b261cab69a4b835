import type { MassLimits } from '@/server/src/domain/mass';

export const MASS_SCHEME_LABELS: Record<MassLimits['scheme'], string> = {
  gml: 'General',
  cml: 'Concessional',
};
