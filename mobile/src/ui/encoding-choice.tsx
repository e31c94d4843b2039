import { ENCODINGS, type Encoding } from '@open-house/contract/core/encodings';
import { valuesOf } from '@open-house/contract/core/words';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { ListRow, RowGroup } from './list-row';
import { Empty } from './states';

interface EncodingChoiceProps {
  fileName: string;
  onChoose: (encoding: Encoding) => unknown;
}

export function EncodingChoice({ fileName, onChoose }: EncodingChoiceProps): ReactElement {
  return (
    <>
      <Empty
        icon={Languages}
        tone="warning"
        title="This file isn't UTF-8"
        hint={`Choose how ${fileName} was saved, so that accents come out right. If you don't know, take the first.`}
      />
      <RowGroup>
        {valuesOf(ENCODINGS).map((encoding) => (
          <ListRow
            key={encoding}
            title={ENCODINGS[encoding].name}
            detail={ENCODINGS[encoding].source}
            onPress={() => onChoose(encoding)}
          />
        ))}
      </RowGroup>
    </>
  );
}
