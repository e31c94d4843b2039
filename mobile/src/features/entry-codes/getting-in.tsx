import { entryCodesApi } from '@open-house/contract/entry-codes/endpoints';
import { entryRefusalAt, LOOKS_ARE_LOGGED } from '@open-house/contract/entry-codes/entry-code';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { LiveText } from '@/ui/live-text';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';

/** For the agent who attends. The code comes by a write and stays in state, so no cache holds it. */
export function GettingIn({ request }: { request: ShowingRequest }): ReactElement | null {
  const { id: requestId, instructions } = request;
  const hasCode = useRead(entryCodesApi.state, { requestId }).data?.hasCode;
  const look = useWrite(entryCodesApi.look);
  const [code, setCode] = useState<string>();
  const hidden = entryRefusalAt(request, useNow());
  if (!instructions && !hasCode) return null;
  return (
    <Card>
      <Text size="title" heading={2}>
        Getting in
      </Text>
      {instructions && <Text>{instructions}</Text>}
      {hasCode &&
        !hidden &&
        (code ? (
          <LiveText size="display" center>
            {code}
          </LiveText>
        ) : (
          <Button
            compact
            icon={KeyRound}
            label="Show entry code"
            onPress={async () => setCode((await look({ requestId })).entryCode)}
          />
        ))}
      {hasCode && (
        <Text size="small" color="muted">
          {hidden?.message ?? LOOKS_ARE_LOGGED}
        </Text>
      )}
    </Card>
  );
}
