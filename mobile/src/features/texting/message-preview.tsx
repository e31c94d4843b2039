import { previewMessage } from '@open-house/contract/texting/message';
import { fillingsFor, type Recipient, type TextFacts } from '@open-house/contract/texting/run';
import type { ReactElement } from 'react';
import { FieldFrame } from '@/ui/form/field';
import { Text } from '@/ui/text';
import { MessageBubble } from './message-bubble';

const BLANK = { textDecorationLine: 'underline', textDecorationStyle: 'dotted' } as const;

interface MessagePreviewProps {
  message: string;
  facts: TextFacts;
  person?: Recipient;
}

export function MessagePreview({ message, facts, person }: MessagePreviewProps): ReactElement {
  const fillings = person ? fillingsFor(facts, person) : { ...facts, firstName: null };
  const parts = previewMessage(message, fillings);
  const aboutBlanks = person
    ? 'Nothing fills the underlined part for this person. Take it out, or choose another template.'
    : 'What is underlined is filled in for each person.';
  return (
    <FieldFrame
      label={person ? `Preview for ${person.name}` : 'Preview'}
      hint={parts.some(({ isBlank }) => isBlank) ? aboutBlanks : undefined}
    >
      <MessageBubble>
        {parts.map(({ words, isBlank }, index) =>
          isBlank ? (
            <Text key={index} bold color="action" style={BLANK}>
              {words}
            </Text>
          ) : (
            words
          ),
        )}
      </MessageBubble>
    </FieldFrame>
  );
}
