import { entryCodesApi } from '@open-house/contract/entry-codes/endpoints';
import { showingLinksApi } from '@open-house/contract/showing-links/endpoints';
import {
  placeAndTimesOf,
  visitorOf,
  type ShowingRequest,
} from '@open-house/contract/showings/showing-request';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Text } from '@/ui/text';
import { useShare } from '@/ui/use-share';

/** What a listing agent can give a visitor who has no account: their link, and the entry code. */
export function LinkAccess({ request }: { request: ShowingRequest }): ReactElement | null {
  const { id: requestId, askedBy } = request;
  const { data: state } = useRead(entryCodesApi.state, { requestId });
  const confirm = useConfirm();
  const share = useShare();
  const release = useWrite(entryCodesApi.release);
  const withhold = useWrite(entryCodesApi.withhold);
  const issueLink = useWrite(showingLinksApi.issue);
  if (!state?.mayRelease) return null;
  const { hasCode, isReleased } = state;

  async function askToRelease(): Promise<void> {
    const isSure = await confirm({
      title: 'Release the entry code?',
      message: `Nobody has checked the license of ${visitorOf(request)}. Check it yourself first. They will see the code for this showing only.`,
      action: 'Release',
    });
    if (isSure) await release({ requestId, knowsLicenseIsUnchecked: true });
  }

  return (
    <Card>
      <Text bold>They take part by private link</Text>
      <Text size="small" color="muted">
        {hasCode && isReleased
          ? 'It shows your instructions and, from an hour before, the entry code.'
          : 'It shows your instructions, and no entry code.'}
      </Text>
      {hasCode && (
        <Button
          kind="secondary"
          compact
          icon={KeyRound}
          label={isReleased ? 'Take back the entry code' : 'Release the entry code'}
          onPress={isReleased ? () => withhold({ requestId }) : askToRelease}
        />
      )}
      {askedBy === 'phone' && (
        <Button
          kind="secondary"
          compact
          icon={Share}
          label="Share their link"
          onPress={async () =>
            share(`${placeAndTimesOf(request)}: ${(await issueLink({ requestId })).url}`)
          }
        />
      )}
    </Card>
  );
}
