import type { ReactElement } from 'react';
import { LegalLinks } from '@/features/legal/legal-links';

const AGREEMENT =
  'By asking for a code, you agree to get it by text from Open House at this number, and to our terms and privacy policy. We send one text each time you ask. Message and data rates may apply. Reply HELP for help or STOP to opt out.';

/** US carriers register a sender only if these terms stand where the number is typed. */
export function TextConsent(): ReactElement {
  return <LegalLinks agreement={AGREEMENT} />;
}
