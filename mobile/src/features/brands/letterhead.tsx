import type { Brand } from '@open-house/contract/brands/brand';
import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useTextGrowth } from '@/ui/theme';
import { BrandLogo } from './brand-logo';

interface LetterheadProps extends Pick<Brand, 'logoId' | 'photoId'> {
  name: string;
  detail: string | null;
}

/** An agent beside their logo. */
export function Letterhead({ name, detail, photoId, logoId }: LetterheadProps): ReactElement {
  return (
    <Row wrap>
      <Avatar name={name} photoId={photoId} />
      <Column gap={0} grow style={{ minWidth: space(26) * useTextGrowth() }}>
        <Text bold>{name}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Column>
      <BrandLogo logoId={logoId} />
    </Row>
  );
}
