import type { ContactFilter } from '@open-house/contract/contacts/contact';
import { formatPhone } from '@open-house/contract/core/phone';
import { countOf } from '@open-house/contract/core/words';
import { TEXT_BLOCKS } from '@open-house/contract/texting/consent';
import { textingApi } from '@open-house/contract/texting/endpoints';
import {
  AUDIENCES,
  oncePerNumber,
  type Recipient,
  type TextAudience,
} from '@open-house/contract/texting/run';
import Users from 'lucide-react-native/icons/users';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useConnection } from '@/api/session';
import { ContactFinder } from '@/features/contacts/contact-finder';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PagedItems } from '@/ui/paged-items';
import { Segments } from '@/ui/segments';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';

const NOBODY = {
  visitors: { title: 'No visitors yet', hint: 'Those who sign in will be listed here.' },
  contacts: { title: 'No contacts found', hint: 'Add or import them in your client folder.' },
};

function BlockedRow({ name, reason }: { name: string; reason: string }): ReactElement {
  return (
    <Row role="group" aria-label={name}>
      <Icon of={Ban} size={24} color="outline" />
      <Column gap={0} grow>
        <Text color="muted">{name}</Text>
        <Text size="small" color="muted">
          {reason}
        </Text>
      </Column>
    </Row>
  );
}

function shortfallOf(taken: number, total: number): string | undefined {
  if (total === 0) return 'Nobody here can be texted.';
  if (taken < total)
    return `Only the first ${taken} of ${countOf(total, 'person', 'people')} fit in one run. Narrow the list to reach the rest.`;
  return undefined;
}

interface RecipientSheetProps {
  subjectId: string;
  audiences: TextAudience[];
  chosen: Recipient[];
  onChange: (chosen: Recipient[]) => void;
  onClose: () => void;
}

export function RecipientSheet({
  subjectId,
  audiences,
  chosen,
  onChange,
  onClose,
}: RecipientSheetProps): ReactElement {
  const { call } = useConnection();
  const [audience, setAudience] = useState(audiences[0] ?? 'visitors');
  const [filter, setFilter] = useState<ContactFilter>({});
  const [shortfalls, setShortfalls] = useState<Partial<Record<TextAudience, string>>>({});
  const wanted = { subjectId, audience, ...filter };
  const people = usePagedRead(textingApi.recipients, wanted, { keepPrevious: true });

  async function selectAll(): Promise<void> {
    const { recipients, total } = await call(textingApi.everyone, wanted);
    setShortfalls({ [audience]: shortfallOf(recipients.length, total) });
    onChange(oncePerNumber([...chosen, ...recipients]));
  }

  function renderPerson(person: Recipient): ReactElement {
    const { name, phone, block } = person;
    if (block) return <BlockedRow name={name} reason={TEXT_BLOCKS[block]} />;
    const others = chosen.filter((other) => other.phone !== phone);
    return (
      <Toggle
        label={name}
        hint={phone ? formatPhone(phone) : undefined}
        isOn={others.length < chosen.length}
        onChange={(isOn) => onChange(isOn ? [...others, person] : others)}
      />
    );
  }

  return (
    <Sheet
      title="Choose people"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {audiences.length > 1 && (
        <Segments label="From" options={AUDIENCES} value={audience} onChange={setAudience} />
      )}
      {audience === 'contacts' && <ContactFinder filter={filter} onChange={setFilter} />}
      <Row gap={1}>
        <Text size="small" bold grow>
          {chosen.length} chosen
        </Text>
        {chosen.length > 0 && (
          <Button kind="quiet" compact label="Clear" onPress={() => onChange([])} />
        )}
        <Button kind="secondary" compact label="Select all" onPress={selectAll} />
      </Row>
      {shortfalls[audience] && <Notice tone="warning" text={shortfalls[audience]} />}
      <PagedItems
        query={people}
        renderItem={renderPerson}
        empty={<Empty icon={Users} {...NOBODY[audience]} />}
      />
    </Sheet>
  );
}
