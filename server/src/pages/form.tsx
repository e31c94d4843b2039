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

/** What came back for the form of this name, and not for another on its page. */
export function useSentForm(name?: string): FormState {
  const sent = useContext(FormContext);
  return sent.values.form === name ? sent : { values: {} };
}

interface FormProps {
  /** For any but a page's main form. It is sent as `form`, and its button is not pinned. */
  name?: string;
  submitLabel: ComponentChildren;
  isQuiet?: boolean;
  defaults?: FormValues;
  children?: ComponentChildren;
}

/** Posts to its own page. */
export function Form({ name, submitLabel, isQuiet, defaults = {}, children }: FormProps): VNode {
  const sent = useSentForm(name);
  return (
    <form method="post">
      {name && <input type="hidden" name="form" value={name} />}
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
      <div class={name ? undefined : 'pinned'}>
        <button class={isQuiet ? 'button secondary' : 'button primary'}>{submitLabel}</button>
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
  day: { type: 'date' },
  moment: { type: 'datetime-local' },
  words: { autocapitalize: 'words', autocomplete: 'off' },
  code: { autocapitalize: 'characters', autocomplete: 'off', spellcheck: false },
  name: { autocapitalize: 'words', autocomplete: 'name' },
  email: { inputmode: 'email', autocapitalize: 'none', autocomplete: 'email' },
  phone: { inputmode: 'tel', autocomplete: 'tel' },
  othersPhone: { inputmode: 'tel', autocomplete: 'off' },
  sentCode: { inputmode: 'numeric', autocomplete: 'one-time-code' },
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

/** Labels by value, or pairs where an object would put numbers first. */
type Options = Readonly<Record<string, string>> | [string, string][];

const pairsOf = (options: Options): [string, string][] =>
  Array.isArray(options) ? options : Object.entries(options);

/** A radio button cannot be unchecked, so taking an answer back is a choice of its own. */
export const SKIP = { '': 'Skip' };

/** For a choice that most people leave as it is, since it takes one line. */
export function SelectField({ name, label, options }: FieldProps & { options: Options }): VNode {
  const { value, note, aria } = useField(name);
  return (
    <div class="field">
      <label class="label" for={name}>
        {label}
      </label>
      <select id={name} name={name} class="input" {...aria}>
        {pairsOf(options).map(([option, words]) => (
          <option value={option} selected={option === value}>
            {words}
          </option>
        ))}
      </select>
      {note}
    </div>
  );
}

interface ChoiceFieldProps extends FieldProps {
  options: Options;
  /** The browser asks for it by itself, which saves a trip on a weak signal. */
  required?: boolean;
}

export function ChoiceField({ name, label, hint, options, required }: ChoiceFieldProps): VNode {
  const { value, note, aria } = useField(name, hint);
  return (
    <fieldset class="field" role="radiogroup" {...aria}>
      <legend class="label">{label}</legend>
      <div class="wrap">
        {pairsOf(options).map(([option, words]) => (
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

/** Any number of options. Each that is ticked is sent as `name.option`. */
export function ChipsField({ name, label, options }: FieldProps & { options: Options }): VNode {
  const { values } = useContext(FormContext);
  return (
    <fieldset class="field">
      <legend class="label">{label}</legend>
      <div class="wrap">
        {pairsOf(options).map(([option, words]) => (
          <label class="chip">
            <input
              type="checkbox"
              name={`${name}.${option}`}
              value="true"
              checked={values[`${name}.${option}`] === 'true'}
            />
            <span>{words}</span>
          </label>
        ))}
      </div>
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
  startsOpen?: boolean;
  children: ComponentChildren;
}

export function MoreFields({ label, names, startsOpen, children }: MoreFieldsProps): VNode {
  const { values, refusal } = useContext(FormContext);
  return (
    <details open={startsOpen || (refusal && names.some((name) => values[name]))}>
      <summary class="row label">{label}</summary>
      <div class="stack">{children}</div>
    </details>
  );
}

export function HiddenField({ name }: { name: string }): VNode {
  return <input type="hidden" name={name} value={useField(name).value} />;
}
