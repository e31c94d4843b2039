import { eventConsoleApi, type RankedAttendee } from '@open-house/contract/event-console/endpoints';
import { readinessOf } from '@open-house/contract/event-console/readiness';
import type { Event } from '@open-house/contract/events/event';
import { router } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { LeaveOutButton } from '@/features/hosting/leave-out-button';
import { RemoveGuestButton } from '@/features/hosting/remove-guest-button';
import { AttendeeCard } from '@/features/visits/attendee-card';
import { Button, IconButton } from '@/ui/button';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { IconLine } from '@/ui/icon-line';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { PersonRow } from './person-row';
import { describeSignals, ReadinessBadge } from './readiness';
import { StarButton } from './star-button';

function NoteButton({ id: visitId, eventId, label, note }: RankedAttendee): ReactElement {
  const mark = useWrite(eventConsoleApi.mark);
  return (
    <FormButton
      label={note ? 'Edit note' : 'Add a note'}
      title={label}
      submitLabel="Save note"
      schema={eventConsoleApi.mark.input}
      defaults={{ note }}
      onSubmit={(typed) => mark({ eventId, visitId, note: typed.note })}
    >
      {(form) => (
        <TextField
          form={form}
          name="note"
          kind="paragraph"
          label="Private note"
          hint="Only you can read it."
        />
      )}
    </FormButton>
  );
}

interface PersonCardProps {
  person: RankedAttendee;
  event: Event;
  /** It starts as a row, which opens when tapped. */
  isBrief: boolean;
}

export function PersonCard({ person, event, isBrief }: PersonCardProps): ReactElement {
  const { label, guest, signals, note, contactId } = person;
  const { timeZone } = event.listing;
  // A card does not fold by itself as the list grows, since a note may be half written in it.
  const [isOpen, setOpen] = useState(!isBrief);
  if (isBrief && !isOpen)
    return <PersonRow person={person} timeZone={timeZone} onOpen={() => setOpen(true)} />;
  return (
    <AttendeeCard
      attendee={person}
      timeZone={timeZone}
      mayAnnotate={event.viewerPart === 'agent'}
      corner={
        <Row gap={0}>
          <StarButton person={person} />
          {isBrief && (
            <IconButton
              label={`Show less of ${label}`}
              icon={ChevronUp}
              color="muted"
              onPress={() => setOpen(false)}
            />
          )}
        </Row>
      }
      highlights={
        <>
          {readinessOf(signals) && (
            <Row gap={2} align="flex-start">
              <ReadinessBadge signals={signals} />
              <Text size="small" grow>
                {describeSignals(signals)}
              </Text>
            </Row>
          )}
          {note && <IconLine icon={NotebookPen} color="text" text={note} />}
        </>
      }
    >
      <Row gap={1}>
        <Row wrap grow gap={2}>
          <NoteButton {...person} />
          {contactId && (
            <Button
              kind="secondary"
              compact
              grow
              label="See contact"
              onPress={() => router.push(`/contacts/${contactId}`)}
            />
          )}
        </Row>
        {guest ? <RemoveGuestButton attendee={person} /> : <LeaveOutButton attendee={person} />}
      </Row>
    </AttendeeCard>
  );
}
