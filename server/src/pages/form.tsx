import type { ApiError } from '@open-house/contract/core/errors';
import { createContext, type ComponentChildren, type VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { Notice } from './parts';

export type FormValues = Readonly<Record<string, string | undefined>>;

interface FormState {
  values: FormValues;
  /** Why the form came back. Its values are then what was typed. */
  refusal?: ApiError;
}

export const FormContext = createContext<FormState>({ values: {} });

// Focus is the one way to scroll to a problem with no script. The first on the page gets it.
const IN_VIEW = { tabindex: -1, autofocus: true, style: 'outline:0' };

interface FormProps {
  submitLabel: ComponentChildren;
  defaults?: FormValues;
  children: ComponentChildren;
}

/** Posts to its own page. */
export function Form({ submitLabel, defaults = {}, children }: FormProps): VNode {
  const sent = useContext(FormContext);
  return (
    <form method="post">
      {sent.refusal && (
        <div {...(!sent.refusal.fields && IN_VIEW)}>
          <Notice tone="danger">
            {sent.refusal.fields ? 'Check the fields marked below.' : sent.refusal.message}
          </Notice>
        </div>
      )}
      <FormContext.Provider value={sent.refusal ? sent : { values: defaults }}>
        {children}
      </FormContext.Provider>
      <div class="pinned">
        <button class="button primary">{submitLabel}</button>
      </div>
    </form>
  );
}

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

interface Field {
  value: string | undefined;
  /** The error, or else the hint. */
  note: VNode | undefined;
  aria: { 'aria-invalid'?: true; 'aria-describedby'?: string };
}

function useField(name: string, hint?: string): Field {
  const { values, refusal } = useContext(FormContext);
  const error = refusal?.fields?.[name];
  const noteId = `${name}-note`;
  const text = error ?? hint;
  return {
    value: values[name],
    note: text ? (
      <p id={noteId} class={error ? 'small error' : 'small muted'} {...(error ? IN_VIEW : {})}>
        {text}
      </p>
    ) : undefined,
    aria: { ...(error && { 'aria-invalid': true }), ...(text && { 'aria-describedby': noteId }) },
  };
}

/** The keyboard and the autofill that suit each kind of text. */
const KINDS = {
  text: {},
  paragraph: {},
  words: { autocapitalize: 'words', autocomplete: 'off' },
  code: { autocapitalize: 'characters', autocomplete: 'off', spellcheck: false },
  name: { autocapitalize: 'words', autocomplete: 'name' },
  email: { inputmode: 'email', autocapitalize: 'none', autocomplete: 'email' },
  phone: { inputmode: 'tel', autocomplete: 'tel' },
  othersPhone: { inputmode: 'tel', autocomplete: 'off' },
  whole: { inputmode: 'numeric', autocomplete: 'off' },
  decimal: { inputmode: 'decimal', autocomplete: 'off' },
} as const;

export function TextField({
  name,
  label,
  hint,
  kind = 'text',
}: FieldProps & { kind?: keyof typeof KINDS }): VNode {
  const { value, note, aria } = useField(name, hint);
  const control = { id: name, name, value, class: 'input', ...aria, ...KINDS[kind] };
  return (
    <div class="field">
      <label class="label" for={name}>
        {label}
      </label>
      {kind === 'paragraph' ? <textarea rows={4} {...control} /> : <input {...control} />}
      {note}
    </div>
  );
}

interface ChoiceFieldProps extends FieldProps {
  /** Labels by value. */
  options: Readonly<Record<string, string>>;
  /** The browser asks for it by itself, which saves a trip on a weak signal. */
  required?: boolean;
}

export function ChoiceField({ name, label, hint, options, required }: ChoiceFieldProps): VNode {
  const { value, note, aria } = useField(name, hint);
  return (
    <fieldset class="field" role="radiogroup" {...aria}>
      <legend class="label">{label}</legend>
      <div class="wrap">
        {Object.entries(options).map(([option, words]) => (
          <label class="chip">
            <input
              type="radio"
              name={name}
              value={option}
              checked={option === value}
              required={required}
            />
            <span>{words}</span>
          </label>
        ))}
      </div>
      {note}
    </fieldset>
  );
}

/** Sends "true" when ticked, and nothing otherwise. */
export function CheckboxField({ name, label, hint }: FieldProps): VNode {
  const { value, note, aria } = useField(name, hint);
  return (
    <div>
      <label class="checkbox row">
        <input type="checkbox" name={name} value="true" checked={value === 'true'} {...aria} />
        {label}
      </label>
      {note}
    </div>
  );
}

interface MoreFieldsProps {
  label: string;
  /** Of the fields inside. It starts open when a refused form had any of them filled. */
  names: readonly string[];
  children: ComponentChildren;
}

export function MoreFields({ label, names, children }: MoreFieldsProps): VNode {
  const { values, refusal } = useContext(FormContext);
  return (
    <details open={refusal && names.some((name) => values[name])}>
      <summary class="row label">{label}</summary>
      <div class="stack">{children}</div>
    </details>
  );
}

export function HiddenField({ name }: { name: string }): VNode {
  return <input type="hidden" name={name} value={useField(name).value} />;
}
