import type { Output } from '@open-house/contract/core/endpoint';
import { isRealDay } from '@open-house/contract/core/fields';
import { formatMoney, parseMoney } from '@open-house/contract/core/money';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { netSheetsApi } from '@open-house/contract/net-sheets/endpoints';
import { netSheetOf } from '@open-house/contract/net-sheets/net-sheet';
import { may } from '@open-house/contract/parties/parts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { RouteListing } from '@/features/listings/route-listing';
import { DayField } from '@/ui/form/date-field';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { LoadedScreen, Screen } from '@/ui/screen';
import { PlaceCard } from './place-card';
import { NetHeadline, SheetLines } from './sheet-lines';

const REACH =
  "Every offer starts from this sheet, but has its own credits and buyer's agent's pay.";

interface CalculatorProps {
  title: string;
  listing: ListingDetail;
  saved: Output<typeof netSheetsApi.get>;
}

/** Works the sheet out on the device, so that it follows each keystroke. */
function Calculator({ title, listing, saved }: CalculatorProps): ReactElement {
  const { home, lines } = saved;
  const listingId = listing.id;
  const saveFigures = useWrite(netSheetsApi.saveFigures);
  const form = useForm({
    schema: netSheetsApi.get.input,
    defaults: { price: formatMoney(saved.price), closing: saved.closingOn },
    onSubmit: () => Keyboard.dismiss(),
  });
  const [typedPrice, closing] = useWatch({ control: form.control, name: ['price', 'closing'] });
  const price = parseMoney(typedPrice ?? '');
  const closingOn = closing && isRealDay(closing) ? closing : saved.closingOn;
  const figures = Object.fromEntries(lines.map(({ name, figure }) => [name, figure]));
  const sheet = netSheetOf({ home, figures }, { price: price ?? saved.price, closingOn });
  return (
    <Screen title={title} wide>
      <Panes>
        <Pane>
          <HomeHeading home={listing} />
          <NetHeadline sheet={sheet} />
          <TextField
            form={form}
            name="price"
            kind="money"
            label="Sale price"
            hint="Try any price."
            next="submit"
          />
          <DayField
            form={form}
            name="closing"
            label="Closing date"
            hint="It chooses the tax rates."
          />
          {may(listing.yourPart, 'manage') && <PlaceCard listingId={listingId} home={home} />}
        </Pane>
        <Pane>
          <SheetLines
            sheet={sheet}
            reach={REACH}
            save={(typed) => saveFigures({ listingId, ...typed })}
          />
          <Notice text="Only this home's sellers and its own agents see these figures." />
        </Pane>
      </Panes>
    </Screen>
  );
}

export function NetSheetScreen({ title }: { title: string }): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(netSheetsApi.get, { listingId });
  return (
    <RouteListing title={title}>
      {(listing) => (
        <LoadedScreen title={title} wide query={query}>
          {(saved) => <Calculator title={title} listing={listing} saved={saved} />}
        </LoadedScreen>
      )}
    </RouteListing>
  );
}
