import { STATE_NAMES } from '@open-house/contract/core/states';
import { netSheetsApi } from '@open-house/contract/net-sheets/endpoints';
import {
  placeThatMatters,
  townMatters,
  type TaxedHome,
} from '@open-house/contract/net-sheets/net-sheet';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Card } from '@/ui/card';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { IconLine } from '@/ui/icon-line';
import { Row } from '@/ui/layout';

interface PlaceCardProps {
  listingId: string;
  home: TaxedHome;
}

/** Where the agent confirms which county and town tax the sale. */
export function PlaceCard({
  listingId,
  home: { state, county, town, isConfirmed },
}: PlaceCardProps): ReactElement | null {
  const confirm = useWrite(netSheetsApi.confirmPlace);
  const place = placeThatMatters(state);
  if (!place) return null;
  const where = [town, county && `${county} County`].filter(Boolean).join(', ');
  return (
    <Card>
      <IconLine
        icon={MapPin}
        color={isConfirmed ? 'muted' : 'warning'}
        text={
          isConfirmed
            ? `Taxed in ${where}`
            : `In ${STATE_NAMES[state]} the transfer tax depends on the ${place}.`
        }
      />
      <Row>
        <FormButton
          label={`${isConfirmed ? 'Change' : 'Confirm'} the ${place}`}
          title="Where is the sale taxed?"
          submitLabel="Confirm"
          schema={netSheetsApi.confirmPlace.input}
          defaults={{ county, town }}
          onSubmit={(typed) => confirm({ listingId, ...typed })}
        >
          {(form) => (
            <>
              {place === 'county' && (
                <TextField form={form} name="county" kind="words" label="County" />
              )}
              {townMatters(state) && (
                <TextField
                  form={form}
                  name="town"
                  kind="words"
                  label="City or town"
                  hint="The one on the deed, which is not always the one on the mail."
                />
              )}
            </>
          )}
        </FormButton>
      </Row>
    </Card>
  );
}
