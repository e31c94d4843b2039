import { isRefusal, NOT_ALLOWED, NOT_FOUND, UNREACHABLE } from '@open-house/contract/core/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Avatar } from './avatar';
import { Button } from './button';
import type { IconType } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, useColors, type Tone } from './theme';
import { messageOf, type Action } from './use-action';
import { webStyle } from './web-style';

const EVEN_LINES = webStyle({ textWrap: 'balance' });

interface EmptyProps {
  icon: IconType;
  title: string;
  /** What to do next. */
  hint?: string;
  tone?: Tone;
  action?: ReactNode;
}

export function Empty({ icon, title, hint, tone, action }: EmptyProps): ReactElement {
  return (
    <Column align="center" style={{ paddingVertical: space(10), paddingHorizontal: space(4) }}>
      <Avatar icon={icon} tone={tone} size={64} />
      <Text size="title" center style={EVEN_LINES}>
        {title}
      </Text>
      {hint && (
        <Text color="muted" center style={[{ maxWidth: space(90) }, EVEN_LINES]}>
          {hint}
        </Text>
      )}
      {action && <View style={{ marginTop: space(2), maxWidth: '100%' }}>{action}</View>}
    </Column>
  );
}

function lookOf(error: unknown): EmptyProps {
  if (isRefusal(error, UNREACHABLE))
    return { icon: CloudOff, tone: 'warning', title: 'No connection' };
  if (isRefusal(error, NOT_FOUND))
    return { icon: CircleAlert, tone: 'neutral', title: 'Not available' };
  return { icon: CircleAlert, tone: 'danger', title: "This didn't load" };
}

function Failed({ error, onRetry }: { error: unknown; onRetry: Action }): ReactElement {
  if (isRefusal(error, NOT_ALLOWED)) {
    const hint = "This isn't open to your account.";
    return <Empty icon={CircleAlert} tone="neutral" title={NOT_ALLOWED.message} hint={hint} />;
  }
  return (
    <Empty
      {...lookOf(error)}
      hint={messageOf(error)}
      action={<Button kind="secondary" label="Try again" onPress={onRetry} />}
    />
  );
}

/** A skeleton's shapes, which say nothing to a screen reader. */
export function Bones(): ReactElement {
  const { sunken } = useColors();
  const bone = (width: DimensionValue, steps: number): ReactElement => (
    <View
      style={{ width, height: space(steps), borderRadius: radius.control, backgroundColor: sunken }}
    />
  );
  return (
    <Column testID="bones">
      {bone('100%', 36)}
      {bone('45%', 6)}
      {bone('75%', 4)}
      {bone('100%', 20)}
    </Column>
  );
}

export function Skeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Bones />
    </View>
  );
}

export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Shows a skeleton, then the content, or why it failed with a retry. */
export function Loaded<T>({
  query,
  children,
}: {
  query: Loadable<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <Failed error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <Skeleton />
  );
}
