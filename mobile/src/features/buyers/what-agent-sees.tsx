import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

const SHARED = [
  'Your name, and a notice when you check in',
  'Your favorites, likes, dislikes and notes',
  'Your RSVPs, showing requests, visits and feedback, past and anonymous ones too',
];

export function WhatAgentSees({ heading }: { heading: string }): ReactElement {
  return (
    <Column gap={2}>
      <Text size="small" bold>
        {heading}
      </Text>
      {SHARED.map((text) => (
        <IconLine key={text} icon={Check} color="text" text={text} />
      ))}
      <IconLine
        icon={EyeOff}
        text="Of a home that they sell or host, only what you do there by name"
      />
    </Column>
  );
}
