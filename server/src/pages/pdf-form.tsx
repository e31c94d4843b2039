import { MAX_DOCUMENT_MEGABYTES } from '@open-house/contract/compliance/document';
import type { ComponentChildren, VNode } from 'preact';

interface PdfFormProps {
  kind: 'primary' | 'secondary';
  /** What stands between the file and the button. */
  children: ComponentChildren;
}

/** Posts one PDF to its own page, which must say `takesFile`. */
export function PdfForm({ kind, children }: PdfFormProps): VNode {
  return (
    <form method="post" enctype="multipart/form-data">
      <label class="field">
        <span class="label">PDF, up to {MAX_DOCUMENT_MEGABYTES} MB</span>
        <input class="input" type="file" name="file" accept="application/pdf" required />
      </label>
      {children}
      <button class={`button ${kind}`}>Attach it</button>
    </form>
  );
}
