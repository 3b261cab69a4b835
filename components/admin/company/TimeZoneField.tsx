import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { SelectField } from '@/components/ui/SelectField';
import { TIME_ZONE_REGIONS } from '@/constants/timeZones';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useNow } from '@/hooks/useClock';
import { formatTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/textFormat';
import type { CompanyControl } from './DurationField';

/** Example: "Broken Hill" for Australia/Broken_Hill. */
function formatZoneCity(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

export function TimeZoneField({ control }: { control: CompanyControl }): ReactNode {
  const { value, onChange } = useController({ control, name: 'timeZone' }).field;
  const now = useNow();
  const companyZone = useTimeZone();
  const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const zones = new Set([...Object.keys(TIME_ZONE_REGIONS), companyZone, deviceZone]);
  const options = [...zones].map((zone) => ({
    id: zone,
    title: formatZoneCity(zone),
    detail: joinDetails(TIME_ZONE_REGIONS[zone], formatTime(now, zone)),
  }));

  return (
    <SelectField
      label="Time zone"
      icon="globe-outline"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
