import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Steps } from '@/ui/steps';
import { Text } from '@/ui/text';

const STEPS = [
  {
    icon: Ticket,
    title: 'Link your home',
    detail: 'Your agent lists it and sends you an invitation code.',
  },
  {
    icon: CalendarDays,
    title: 'Choose the times',
    detail: "Propose an open house, and block the hours that don't suit you.",
  },
  {
    icon: ChartColumn,
    title: 'Hear what buyers think',
    detail: 'Visits and feedback reach your dashboard as they happen.',
  },
  {
    icon: KeyRound,
    title: 'Follow it to closing',
    detail: 'You and your agent share one timeline of every deadline.',
  },
];

export function SellerIntroduction(): ReactElement {
  return (
    <Screen
      title="Your sale"
      footer={
        <>
          <Button
            label="Enter my invitation code"
            onPress={() => router.replace('/seller-invite')}
          />
          <Button
            kind="quiet"
            label="I don't have one yet"
            onPress={() => router.replace('/seller')}
          />
        </>
      }
    >
      <Text color="muted">See how it is going without having to ask.</Text>
      <Steps steps={STEPS} />
    </Screen>
  );
}
