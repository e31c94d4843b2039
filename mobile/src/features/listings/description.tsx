import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

const MOST_CHARACTERS_UNCUT = 600;
/** The whole words among the first 400 characters. */
const OPENING = /^.{1,400}(?=\s)/s;

export function Description({ text }: { text: string }): ReactElement {
  const [isWhole, setWhole] = useState(false);
  const opening = !isWhole && text.length > MOST_CHARACTERS_UNCUT && OPENING.exec(text)?.[0];
  return (
    <Column gap={0}>
      <Text selectable>{opening ? `${opening.trimEnd()}…` : text}</Text>
      {opening ? (
        <Button
          kind="quiet"
          compact
          label="Read more"
          onPress={() => setWhole(true)}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        />
      ) : null}
    </Column>
  );
}
