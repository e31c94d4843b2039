import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { AgentForm } from './agent-form';
import { AnswersForm } from './answers-form';

/** The one question that must be answered, then those that can be skipped. Each step saves. */
export function BuyerSetup({
  agentCode,
  onDone,
}: {
  agentCode?: string;
  onDone: () => void;
}): ReactElement {
  const [hasAnswered, setAnswered] = useState(false);
  return hasAnswered ? (
    <AnswersForm
      onSaved={onDone}
      beside={<Button grow kind="secondary" label="Skip for now" onPress={onDone} />}
    />
  ) : (
    <AgentForm offeredCode={agentCode} submitLabel="Continue" onSaved={() => setAnswered(true)} />
  );
}
