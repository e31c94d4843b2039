import { clientsApi } from '@open-house/contract/clients/endpoints';
import { useLocalSearchParams } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { Button } from '@/ui/button';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { AgreementCard } from './agreement-card';
import { AgreementSheet } from './agreement-sheet';
import { useAgreements } from './use-agreements';

const TITLE = 'Buyer agreement';

export function AgreementsScreen(): ReactElement {
  const { buyerId } = useLocalSearchParams<{ buyerId?: string }>();
  const query = useAgreements(buyerId);
  const client = useRead(clientsApi.get, buyerId ? { buyerId } : null).data;
  const [isRecording, setRecording] = useState(false);
  return (
    <LoadedScreen title={TITLE} query={query}>
      {({ agreements }) => (
        <Screen
          title={TITLE}
          onRefresh={() => query.refetch()}
          footer={
            buyerId !== undefined && (
              <Button label="Record an agreement" onPress={() => setRecording(true)} />
            )
          }
        >
          {client && <Text bold>With {client.displayName}</Text>}
          {agreements.length === 0 && (
            <Empty
              icon={Signature}
              title="None on record"
              hint={
                buyerId
                  ? "Sign your brokerage's form with your client before you tour, and record it here."
                  : 'You sign one with your agent before you tour homes together. An open house needs none.'
              }
            />
          )}
          {agreements.map((agreement) => (
            <AgreementCard
              key={agreement.id}
              agreement={agreement}
              mayChange={buyerId !== undefined}
            />
          ))}
          {agreements.length > 0 && (
            <Text size="small" color="muted">
              This is a record of what was signed elsewhere, and the signed form is what counts. An
              agent's pay is negotiable, and is not set by law.
            </Text>
          )}
          {buyerId !== undefined && isRecording && (
            <AgreementSheet agreement={{ buyerId }} onClose={() => setRecording(false)} />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
