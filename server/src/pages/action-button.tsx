import type { ComponentChildren, VNode } from 'preact';
import { useSentForm } from './form';
import { Notice } from './parts';
import { WholeTimes } from './whole-times';

interface ActionButtonProps {
  label: string;
  kind?: 'primary' | 'secondary';
  fields: Readonly<Record<string, string>>;
}

/** A form of one button, which posts these fields to its own page. */
export function ActionButton({ label, kind = 'secondary', fields }: ActionButtonProps): VNode {
  return (
    <form method="post">
      {Object.entries(fields).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
      <button class={`button ${kind}`}>
        <span>
          <WholeTimes>{label}</WholeTimes>
        </span>
      </button>
    </form>
  );
}

/** Why the button that was just pressed did nothing. A `Form` says that by itself. */
export function ActionRefusal(): VNode | null {
  const { refusal } = useSentForm();
  return refusal ? <Notice tone="danger">{refusal.message}</Notice> : null;
}

/** Opening it is the question before a button that cannot be undone. */
export function Folded({ label, children }: { label: string; children: ComponentChildren }): VNode {
  return (
    <details style="margin-top:-1px">
      <summary class="row label">{label}</summary>
      <div class="stack">{children}</div>
    </details>
  );
}
