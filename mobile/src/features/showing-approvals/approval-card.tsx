import { formatSpan } from '@open-house/contract/core/time';
import { showingApprovalsApi } from '@open-house/contract/showing-approvals/endpoints';
import {
  describeVisitor,
  UNCHECKED_AGENT,
  type SellersShowing,
} from '@open-house/contract/showing-approvals/sellers-showing';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { HomeTimeField } from '@/features/events/home-time-field';
import { DeclineButton } from '@/features/showings/decline-button';
import { Card } from '@/ui/card';
import { FormButton } from '@/ui/form/form-button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ApproveButtons, useComingSlots } from './approve-buttons';

/** A request that waits, for a seller to answer. */
export function ApprovalCard({ request }: { request: SellersShowing }): ReactElement {
  const {
    id: requestId,
    showing,
    suggestion,
    minutes,
    listing: { timeZone },
  } = request;
  const suggest = useWrite(showingApprovalsApi.suggest);
  const decline = useWrite(showingApprovalsApi.decline);
  const slots = useComingSlots(request);

  return (
    <Card role="article" aria-label="Showing request">
      <Column gap={1}>
        <Text size="title" heading={2}>
          {showing ? 'Can this showing move?' : 'Can your home be shown?'}
        </Text>
        <Text>{describeVisitor(request)}</Text>
        <Text size="small" color="muted">
          {showing
            ? `It is booked for ${formatSpan(showing, timeZone)}.`
            : `It takes ${minutes} minutes.`}
          {request.isUnchecked && ` ${UNCHECKED_AGENT}`}
        </Text>
      </Column>
      {suggestion && (
        <Notice
          tone="warning"
          text={`${formatSpan(suggestion, timeZone)} was suggested, and waits for their answer.`}
        />
      )}
      <ApproveButtons request={request} />
      <Row wrap gap={2}>
        <FormButton
          label="Suggest another time"
          title="Suggest another time"
          submitLabel="Send suggestion"
          schema={showingApprovalsApi.suggest.input}
          defaults={{ slot: slots[0] }}
          onSubmit={async ({ slot }) => {
            await suggest({ requestId, slot });
            toast.success("Suggestion sent. It's booked once they accept.");
          }}
        >
          {(form) => <HomeTimeField form={form} name="slot" label="Starts" timeZone={timeZone} />}
        </FormButton>
        <DeclineButton decline={(reason) => decline({ requestId, reason })} />
      </Row>
    </Card>
  );
}
