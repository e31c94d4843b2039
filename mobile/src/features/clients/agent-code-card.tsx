import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ShortCode } from '@/ui/short-code';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useShare } from '@/ui/use-share';

export function AgentCodeCard(): ReactElement | null {
  const { serverUrl } = useDevice();
  const { actionSoft } = useColors();
  const share = useShare();
  const code = useUser().agentProfile?.agentCode;
  if (!code) return null;
  const invitation = `Link me as your agent on Open House with my code, ${code}: ${serverUrl}/link-agent?code=${code}`;
  return (
    <Card style={{ backgroundColor: actionSoft, borderColor: actionSoft }}>
      <Row wrap justify="space-between">
        <Column gap={0}>
          <Text size="small" color="action">
            Your agent code
          </Text>
          <ShortCode code={code} />
        </Column>
        <Button compact icon={Share} label="Share code" onPress={() => share(invitation)} />
      </Row>
    </Card>
  );
}
