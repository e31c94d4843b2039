import {
  describeProgress,
  describeVisitor,
  type SellersShowing,
} from '@open-house/contract/showing-approvals/sellers-showing';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { IconLine } from '@/ui/icon-line';

/** Who is coming to a showing, and how it is going. */
export function ShownBy({ showing }: { showing?: SellersShowing }): ReactElement | null {
  if (!showing) return null;
  const progress = describeProgress(showing);
  return (
    <>
      <IconLine icon={UserRound} text={describeVisitor(showing)} />
      {progress && <IconLine icon={Clock} color="text" text={progress} />}
    </>
  );
}
