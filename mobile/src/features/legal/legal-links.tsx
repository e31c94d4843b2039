import { valuesOf } from '@open-house/contract/core/words';
import type { ReactElement } from 'react';
import { Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { MIN_TARGET } from '@/ui/theme';
import { LEGAL_PAGES, useOpenLegalPage } from './legal-pages';

/** What someone is about to agree to, over the links that let them read it. */
export function LegalLinks({ agreement }: { agreement: string }): ReactElement {
  const open = useOpenLegalPage();
  return (
    <Column gap={0}>
      <Text size="small" color="muted">
        {agreement}
      </Text>
      <Row wrap gap={5} style={{ rowGap: 0 }}>
        {valuesOf(LEGAL_PAGES).map((page) => (
          <Tappable
            key={page}
            role="link"
            onPress={() => open(page)}
            style={{ minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center' }}
          >
            <Text size="small" bold color="action">
              {LEGAL_PAGES[page]}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Column>
  );
}
