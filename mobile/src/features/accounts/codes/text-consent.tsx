import type { ReactElement } from 'react';
import { Text } from '@/ui/text';

/** US carriers register a sender only if these terms stand where the number is typed. */
export function TextConsent(): ReactElement {
  return (
    <Text size="small" color="muted">
      By asking for a code, you agree to get it by text from Open House at this number. We send one
      text each time you ask. Message and data rates may apply. Reply HELP for help or STOP to opt
      out.
    </Text>
  );
}
