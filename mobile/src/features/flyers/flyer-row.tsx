import { flyersApi } from '@open-house/contract/flyers/endpoints';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useDownload } from '@/api/writes';
import { ListRow } from '@/ui/list-row';

export function FlyerRow({ listingId }: { listingId: string }): ReactElement {
  const print = useDownload(flyersApi.print);
  return <ListRow icon={Newspaper} title="Print a flyer" onPress={() => print({ listingId })} />;
}
