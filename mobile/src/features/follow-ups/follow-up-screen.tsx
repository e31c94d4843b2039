import { DELIVERY_KINDS } from '@open-house/contract/deliveries/endpoints';
import { followUpsApi } from '@open-house/contract/follow-ups/endpoints';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { CrmSection } from '@/features/crm/crm-section';
import { useCanSend } from '@/features/notifications/use-can-send';
import { Badge } from '@/ui/badge';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { describeTiming } from './timing';

function EmailsSection(): ReactElement {
  const query = useRead(followUpsApi.templates, {});
  return (
    <Section title="Emails to visitors">
      <Text color="muted">Sent in your name to those who tick the email box as they sign in.</Text>
      <Loaded query={query}>
        {({ templates }) => (
          <RowGroup>
            {templates.map(({ kind, isOn, days }) => (
              <RouteRow
                key={kind}
                icon={Mail}
                title={DELIVERY_KINDS[kind]}
                detail={describeTiming(days)}
                trailing={
                  <Badge tone={isOn ? 'positive' : 'neutral'} label={isOn ? 'On' : 'Off'} />
                }
                route={`/follow-up/email?kind=${kind}`}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

export function FollowUpScreen({ title }: { title: string }): ReactElement {
  const canEmail = useCanSend('email');
  return (
    <VerifiedOnly title={title}>
      <Screen title={title}>
        {canEmail !== false && <EmailsSection />}
        <CrmSection />
        <Notice text="Both start with your next visitor. Nobody who is anonymous or has an agent is ever emailed or sent on." />
      </Screen>
    </VerifiedOnly>
  );
}
