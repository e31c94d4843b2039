// The offer form, for the app and for the page that needs no account.
import { FEE_HINT } from '../net-sheets/figures';
import { INSPECTION_PROTECTED, mayWaiveInspection, type Terms } from './terms';

export const RECORD_ONLY =
  'This records an offer that was signed elsewhere. The signed papers govern.';
export const NO_LETTERS =
  'Attach the signed offer and proof of funds. Leave out letters and photos: they can reveal what fair housing law forbids a seller to weigh.';

export interface TermField {
  name: keyof Terms;
  label: string;
  kind: 'money' | 'fee' | 'day' | 'moment' | 'financing' | 'waiver';
  hint?: string;
}

interface TermGroup {
  title: string;
  note?: string;
  fields: TermField[];
}

export function termGroups(state: string): [TermGroup, ...TermGroup[]] {
  const contingencies: TermField[] = [
    {
      name: 'inspectionBy',
      label: 'Inspection by',
      kind: 'day',
      hint: mayWaiveInspection(state) ? undefined : INSPECTION_PROTECTED.message,
    },
    { name: 'waivesInspection', label: 'Inspection waived', kind: 'waiver' },
    { name: 'mortgageBy', label: 'Mortgage commitment by', kind: 'day' },
    { name: 'waivesMortgage', label: 'Mortgage contingency waived', kind: 'waiver' },
    { name: 'appraisalBy', label: 'Appraisal by', kind: 'day' },
    { name: 'waivesAppraisal', label: 'Appraisal contingency waived', kind: 'waiver' },
    { name: 'homeSaleBy', label: "Sale of the buyer's home by", kind: 'day' },
  ];
  return [
    {
      title: 'Price and dates',
      note: 'Only the price is needed. Fill in whatever else the offer says.',
      fields: [
        { name: 'price', label: 'Price', kind: 'money' },
        { name: 'closingOn', label: 'Closing date', kind: 'day' },
        { name: 'expiresAt', label: 'Offer expires', kind: 'moment' },
      ],
    },
    {
      title: 'Asked of the seller',
      fields: [
        { name: 'buyerAgentPay', label: "Buyer's agent's pay", kind: 'fee', hint: FEE_HINT },
        { name: 'credits', label: 'Credits to the buyer', kind: 'fee', hint: FEE_HINT },
      ],
    },
    {
      title: 'Deposits and financing',
      fields: [
        { name: 'firstDeposit', label: 'First deposit', kind: 'money' },
        { name: 'firstDepositDue', label: 'First deposit due', kind: 'day' },
        { name: 'secondDeposit', label: 'Second deposit', kind: 'money' },
        { name: 'secondDepositDue', label: 'Second deposit due', kind: 'day' },
        { name: 'financing', label: 'Financing', kind: 'financing' },
        { name: 'loanAmount', label: 'Loan amount', kind: 'money' },
      ],
    },
    {
      title: 'Contingencies',
      fields: contingencies.filter(
        ({ name }) => name !== 'waivesInspection' || mayWaiveInspection(state),
      ),
    },
    {
      title: 'Escalation clause',
      fields: [
        { name: 'escalationStep', label: 'Beats a higher offer by', kind: 'money' },
        { name: 'escalationCap', label: 'Up to a price of', kind: 'money' },
      ],
    },
  ];
}
