import type { ContactFilter } from '@open-house/contract/contacts/contact';
import { formatPhone } from '@open-house/contract/core/phone';
import { TEXT_BLOCKS } from '@open-house/contract/texting/consent';
import { textingApi } from '@open-house/contract/texting/endpoints';
import {
  AUDIENCES,
  oncePerPerson,
  personKeyOf,
  type Recipient,
  type TextAudience,
} from '@open-house/contract/texting/run';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { itemsOf, usePagedRead } from '@/api/queries';
import { useConnection } from '@/api/session';
import { ContactFinder } from '@/features/contacts/contact-finder';
import { Button } from '@/ui/button';
import { FirstFew } from '@/ui/first-few';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PagedItems } from '@/ui/paged-items';
import { Segments } from '@/ui/segments';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';

const NOBODY = {
  visitors: { title: 'No visitors yet', hint: 'Those who sign in will be listed here.' },
  contacts: { title: 'No contacts found', hint: 'Add or import them in your client folder.' },
};

function LeftOut({ people }: { people: Recipient[] }): ReactElement | null {
  const reasons = people.flatMap(({ name, block }) => (block ? { name, block } : []));
  if (reasons.length === 0) return null;
  return (
    <Column gap={2} style={{ marginTop: space(2) }}>
      <Text size="small" bold>
        Can't be texted
      </Text>
      <FirstFew items={reasons} count={4} noun="name">
        {({ name, block }) => (
          <Column role="group" aria-label={name} gap={0}>
            <Text size="small">{name}</Text>
            <Text size="small" color="muted">
              {TEXT_BLOCKS[block]}
            </Text>
          </Column>
        )}
      </FirstFew>
    </Column>
  );
}

function shortfallOf(taken: number, total: number): string | undefined {
  if (total === 0) return 'Nobody here can be texted.';
  if (taken < total)
    return `Only the first ${taken} fit in one run. Narrow the list to reach the rest.`;
  return undefined;
}

export interface RecipientPickerProps {
  subjectId: string;
  audiences: TextAudience[];
  chosen: Recipient[];
  onChange: (chosen: Recipient[]) => void;
}

export function RecipientPicker({
  subjectId,
  audiences,
  chosen,
  onChange,
}: RecipientPickerProps): ReactElement {
  const { call } = useConnection();
  const [audience, setAudience] = useState(audiences[0] ?? 'visitors');
  const [filter, setFilter] = useState<ContactFilter>({});
  const [shortfalls, setShortfalls] = useState<Partial<Record<TextAudience, string>>>({});
  const wanted = { subjectId, audience, ...filter };
  const people = usePagedRead(textingApi.recipients, wanted, { keepPrevious: true });
  const listed = itemsOf(people.data);

  async function selectAll(): Promise<void> {
    const { recipients, total } = await call(textingApi.everyone, wanted);
    setShortfalls({ [audience]: shortfallOf(recipients.length, total) });
    onChange(oncePerPerson([...chosen, ...recipients]));
  }

  function renderChoice(person: Recipient): ReactElement | null {
    const { name, phone, block } = person;
    if (block) return null;
    const others = chosen.filter((other) => personKeyOf(other) !== personKeyOf(person));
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
    <Column>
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
        <Button
          kind="secondary"
          compact
          label="Select all"
          disabled={listed.length === 0}
          onPress={selectAll}
        />
      </Row>
      {shortfalls[audience] && <Notice tone="warning" text={shortfalls[audience]} />}
      <PagedItems
        query={people}
        renderItem={renderChoice}
        empty={<Empty icon={Users} {...NOBODY[audience]} />}
      />
      <LeftOut key={audience} people={listed} />
    </Column>
  );
}
