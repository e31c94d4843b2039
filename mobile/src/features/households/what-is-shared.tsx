import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

const TERMS = [
  {
    heading: 'What you share',
    icon: Check,
    lines: [
      'Favorites, likes, dislikes and saved searches, earlier ones too',
      'Notes written while you are together',
      'One agent, who sees what each of you does. Any of you can change who that is',
    ],
  },
  {
    heading: 'What stays your own',
    icon: EyeOff,
    lines: [
      'Earlier notes, unless you share them',
      'Your visits, feedback and anonymous code',
      'What you make of a home that one of you is selling is hidden from them',
    ],
  },
];

export function WhatIsShared(): ReactElement {
  return (
    <Card>
      {TERMS.map(({ heading, icon, lines }) => (
        <Column key={heading} gap={2}>
          <Text size="small" bold heading={2}>
            {heading}
          </Text>
          {lines.map((text) => (
            <IconLine key={text} icon={icon} color="text" text={text} />
          ))}
        </Column>
      ))}
    </Card>
  );
}
