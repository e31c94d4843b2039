import { ROLES, type Role } from '@open-house/contract/accounts/user';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { OptionCardsField, type OptionCard } from '@/ui/form/option-cards-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';

const ROLE_CARDS: Record<Role, OptionCard> = {
  buyer: { icon: Search, title: ROLES.buyer, detail: 'Tour homes privately' },
  seller: { icon: House, title: ROLES.seller, detail: 'Follow your sale, live' },
  agent: { icon: Briefcase, title: ROLES.agent, detail: 'List and host, or assist a team' },
};

export function NewcomerFields<Values extends { role: Role; displayName: string }>({
  form,
  next,
}: {
  form: Form<Values>;
  next: Path<Values> | 'submit';
}): ReactElement {
  return (
    <>
      <OptionCardsField
        form={form}
        name={'role' as Path<Values>}
        label="Your role"
        options={ROLE_CARDS}
      />
      <TextField
        form={form}
        name={'displayName' as Path<Values>}
        kind="name"
        label="Full name"
        next={next}
      />
    </>
  );
}
