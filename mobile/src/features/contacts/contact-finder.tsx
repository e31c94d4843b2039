import type { ContactFilter } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { Column } from '@/ui/layout';
import { SearchBox } from '@/ui/search-box';

const TAGS_AT_FIRST = 7;

interface ContactFinderProps {
  filter: ContactFilter;
  onChange: (filter: ContactFilter) => void;
}

export function ContactFinder({ filter, onChange }: ContactFinderProps): ReactElement {
  const used = useRead(contactsApi.tags, {}).data?.tags ?? [];
  const [showsAll, setShowsAll] = useState(false);
  const offered = showsAll ? used : used.slice(0, TAGS_AT_FIRST);
  // The chosen tag stays even once nobody has it, or it could not be turned off.
  const tags = filter.tag && !offered.includes(filter.tag) ? [filter.tag, ...offered] : offered;
  return (
    <Column>
      <SearchBox
        label="Search contacts"
        placeholder="Name, phone or note"
        maxLength={200}
        value={filter.matching ?? ''}
        onChangeText={(matching) => onChange({ ...filter, matching })}
      />
      {tags.length > 0 && (
        <ChipRail>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              isOn={tag === filter.tag}
              onPress={() => onChange({ ...filter, tag: tag === filter.tag ? null : tag })}
            />
          ))}
          {offered.length < used.length && (
            <Chip role="button" label="More tags" onPress={() => setShowsAll(true)} />
          )}
        </ChipRail>
      )}
    </Column>
  );
}
