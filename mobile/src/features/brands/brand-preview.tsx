import type { Brand } from '@open-house/contract/brands/brand';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { Branded } from './branded';
import { Letterhead } from './letterhead';

function Band(): ReactElement {
  return (
    <Column
      gap={1}
      style={{ padding: space(4), paddingTop: space(8), backgroundColor: useColors().action }}
    >
      <Text size="display" color="onAction">
        Welcome
      </Text>
      <Text size="small" color="onAction">
        On your homes' pages, invitations, door, kiosk, signs, flyers and reports
      </Text>
    </Column>
  );
}

export function BrandPreview({ color, ...pictures }: Brand): ReactElement {
  const { displayName, agentProfile } = useUser();
  return (
    <Branded color={color}>
      <Card flush role="group" aria-label="Preview">
        <Band />
        <Column style={{ padding: space(4) }}>
          <Letterhead name={displayName} detail={agentProfile?.brokerage ?? null} {...pictures} />
        </Column>
      </Card>
    </Branded>
  );
}
