import { GUEST_WORDS } from '@open-house/contract/door/guest-words';
import { describePartySize, LARGEST_PARTY, VISITOR_KINDS } from '@open-house/contract/visits/party';
import type { Identity } from '@open-house/contract/visits/visit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type Path } from 'react-hook-form';
import { IconButton } from '@/ui/button';
import { ChoiceField } from '@/ui/form/choice-field';
import type { Form } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { LiveText } from '@/ui/live-text';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export const ONE_BUYER = { kind: 'buyer', partySize: 1 } as const;

/** Who came, and how many. A form starts them at `ONE_BUYER`, so most people tap nothing. */
export function PartyFields<Values extends Identity>({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  const { field } = useController({ control: form.control, name: 'partySize' as Path<Values> });
  const size = Number(field.value);
  return (
    <>
      <ChoiceField
        form={form}
        name={'kind' as Path<Values>}
        label={GUEST_WORDS.kind}
        options={VISITOR_KINDS}
      />
      <Row role="group" aria-label={GUEST_WORDS.partySize} gap={1} justify="space-between" wrap>
        <Text size="small" bold>
          {GUEST_WORDS.partySize}
        </Text>
        <Row gap={1}>
          <IconButton
            label="One fewer"
            icon={Minus}
            color="action"
            repeats
            disabled={size === 1}
            onPress={() => field.onChange(size - 1)}
          />
          <LiveText bold center style={{ minWidth: space(20) }}>
            {describePartySize(size)}
          </LiveText>
          <IconButton
            label="One more"
            icon={Plus}
            color="action"
            repeats
            disabled={size === LARGEST_PARTY}
            onPress={() => field.onChange(size + 1)}
          />
        </Row>
      </Row>
    </>
  );
}
