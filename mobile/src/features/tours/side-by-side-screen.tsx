import { timedStops } from '@open-house/contract/tours/tour';
import Columns from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { ComparisonTable } from '@/features/favorites/comparison-table';
import { MessageScreen } from '@/ui/message-screen';
import { LoadedScreen, ScreenFrame } from '@/ui/screen';
import { useTour } from './use-tour';

export function SideBySideScreen({ title }: { title: string }): ReactElement {
  const query = useTour();
  return (
    <LoadedScreen wide title={title} query={query}>
      {({ stops }) => {
        const homes = timedStops(stops).map((stop) => ({
          ...stop,
          listing: stop.listing ?? stop.home,
        }));
        return homes.length > 0 ? (
          <ScreenFrame wide title={title}>
            <ComparisonTable
              label="The homes on this tour"
              homes={homes}
              onRefresh={() => query.refetch()}
            />
          </ScreenFrame>
        ) : (
          <MessageScreen
            title={title}
            icon={Columns}
            headline="Nothing to compare"
            hint="No home has a time on this tour."
          />
        );
      }}
    </LoadedScreen>
  );
}
