import { dotted } from '@open-house/contract/core/words';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { Column } from '../layout';
import { useLiveRegion } from '../live-region';
import { Text } from '../text';
import type { Form } from './use-form';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<NoInfer<Values>>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const liveRegion = useLiveRegion(error && dotted(label, error), 'alert');
  return (
    <Column gap={2}>
      {label && (
        <Text size="small" bold>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text {...liveRegion} size="small" color="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text size="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
