import type { ComponentProps, ReactElement } from 'react';
import { Screen } from './screen';
import { Empty } from './states';

/** A screen with one thing to say, such as why it cannot be used. */
export function MessageScreen({
  title,
  headline,
  ...message
}: ComponentProps<typeof Empty> & { headline: string }): ReactElement {
  return (
    <Screen title={title}>
      <Empty {...message} title={headline} />
    </Screen>
  );
}
