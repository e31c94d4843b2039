import { toursApi } from '@open-house/contract/tours/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/list-row';
import { ListScreen } from '@/ui/list-screen';
import { Segments } from '@/ui/segments';
import { Empty } from '@/ui/states';
import { planningFor } from './planning';
import { TourRow } from './tour-row';

const TIMES = { coming: 'Coming', past: 'Past' };

export function ToursScreen({ title }: { title: string }): ReactElement {
  const { buyerId } = useLocalSearchParams<{ buyerId?: string }>();
  const [when, setWhen] = useState<keyof typeof TIMES>('coming');
  const planning = planningFor(useUser(), buyerId);
  return (
    <ListScreen
      title={title}
      gap={2}
      query={usePagedRead(toursApi.list, { when, buyerId }, { keepOffline: true })}
      footer={<Button label={planning.title} onPress={() => router.push(planning.route)} />}
      renderItem={(tour) => (
        <RowGroup>
          <TourRow tour={tour} />
        </RowGroup>
      )}
      empty={
        <Empty
          icon={Route}
          title={`No ${when} tours`}
          hint="Plan one, and the homes are put in the best order for the day."
        />
      }
    >
      <Segments label="Show" options={TIMES} value={when} onChange={setWhen} />
    </ListScreen>
  );
}
