import { complianceApi } from '@open-house/contract/compliance/endpoints';
import {
  describeBasis,
  describeSource,
  type ItemDetail,
} from '@open-house/contract/compliance/item';
import { STAGES } from '@open-house/contract/compliance/rule';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import House from 'lucide-react-native/icons/house';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Column, Divider } from '@/ui/layout';
import { SavedSwitch } from '@/ui/saved-switch';
import { Text } from '@/ui/text';
import { badgeOf } from './item-badge';

export function ItemSummary({
  item,
  canEdit,
}: {
  item: ItemDetail;
  canEdit: boolean;
}): ReactElement {
  const { id: disclosureId, title, stage, rule, status, listing } = item;
  const setApplicable = useWrite(complianceApi.setApplicable);
  return (
    <Card>
      <Badge {...badgeOf(item)} />
      <Text size="title" heading={2}>
        {title}
      </Text>
      {rule?.onlyIf && <Text>Special case: {rule.onlyIf}.</Text>}
      {rule?.note && <Text>{rule.note}</Text>}
      <Column gap={2}>
        <IconLine icon={House} text={listing.address} />
        <IconLine icon={CalendarClock} text={STAGES[stage]} />
        <IconLine icon={Scale} text={describeBasis(item)} />
        {rule && <IconLine icon={BookOpen} text={describeSource(rule)} />}
        {rule?.unconfirmed && (
          <IconLine icon={TriangleAlert} text={`Not confirmed: ${rule.unconfirmed}`} />
        )}
      </Column>
      {canEdit && status !== 'no_longer_listed' && (
        <>
          <Divider />
          <SavedSwitch
            label="Not applicable"
            isOn={status === 'not_applicable'}
            save={(isOn) => setApplicable({ disclosureId, applicable: !isOn })}
          />
        </>
      )}
    </Card>
  );
}
