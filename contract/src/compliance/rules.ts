import type { Rule } from './rule';

const UP_TO_FOUR = 'For homes of up to four units.';
const UP_TO_TWO = 'For one- and two-family homes.';
const LENDERS_DUTY = "The lender's duty. Its dates are in the closing tracker.";
const TIMING = 'when it is due';

/** Compiled by a model in January 2027. No lawyer has reviewed it. */
// prettier-ignore
export const RULES: readonly Rule[] = [
  { key: 'US/buyer-agreement', title: 'Written agreement with the buyer', stage: 'before_showing', note: 'When an MLS participant works with the buyer. A trade rule, not a law.', basis: 'secondary', citation: 'NAR settlement, August 17, 2024', source: 'realestateindepth.com' },
  { key: 'US/affiliated-business', title: 'Affiliated business arrangement disclosure', stage: 'at_referral', note: 'Only if you refer someone to a settlement provider that you are affiliated with.', basis: 'official', citation: '12 CFR 1024.15', source: 'casetext.com', unconfirmed: 'that it must be kept for five years' },
  { key: 'US/lead-paint', title: 'Lead-based paint disclosure', stage: 'before_contract', when: ['built before 1978'], note: 'The buyer also gets the pamphlet, and ten days in which to test.', basis: 'official', citation: '42 USC 4852d; 40 CFR 745 subpart F', source: 'epa.gov', unconfirmed: 'that it must be kept for three years' },
  { key: 'US/loan-estimate', title: 'Loan Estimate', stage: 'after_application', when: ['financed'], duty: 'loan_estimate', note: LENDERS_DUTY, basis: 'official', citation: '12 CFR 1026.19(e)', source: 'github.com/cfpb' },
  { key: 'US/closing-disclosure', title: 'Closing Disclosure', stage: 'before_closing', when: ['financed'], duty: 'closing_disclosure', note: LENDERS_DUTY, basis: 'official', citation: '12 CFR 1026.19(f)', source: 'github.com/cfpb' },

  { key: 'MA/agency', title: 'Licensee-consumer relationship disclosure', stage: 'first_meeting', note: 'Once you discuss a particular property.', basis: 'secondary', citation: '254 CMR 3.00', source: 'agentpik.com', unconfirmed: 'the subsection' },
  { key: 'MA/agency-posted', title: 'Agency notice on display', stage: 'open_house', duty: 'post', basis: 'secondary', citation: '254 CMR 3.00', source: 'agentpik.com', unconfirmed: 'the subsection' },
  { key: 'MA/inspection-rights', title: 'Notice of the right to a home inspection', stage: 'before_offer', when: ['building'], note: `${UP_TO_FOUR} Not for an auction or a sale within a family.`, basis: 'official', citation: '760 CMR 74.00', source: 'mass.gov', unconfirmed: 'the number of units, and whether it is due by the first written contract or after acceptance' },
  { key: 'MA/known-defects', title: 'Material defects known to the agent', stage: 'before_offer', note: 'Only if you know of any.', basis: 'unconfirmed' },
  { key: 'MA/inspector-facts', title: 'Fact sheet on home inspectors', stage: 'at_offer', basis: 'official', source: 'mass.gov', unconfirmed: 'the chapter of the General Laws' },
  { key: 'MA/lead', title: 'Property transfer lead notification', stage: 'before_contract', when: ['built before 1978'], basis: 'official', citation: '105 CMR 460.720', source: 'regulations.justia.com' },
  { key: 'MA/septic', title: 'Title 5 septic inspection report', stage: 'before_closing', when: ['septic'], basis: 'secondary', citation: '310 CMR 15', source: 'northruprealtors.com', unconfirmed: 'the section' },
  { key: 'MA/alarms', title: 'Smoke and carbon monoxide alarm certificate', stage: 'before_closing', when: ['building'], basis: 'secondary', source: 'northruprealtors.com', unconfirmed: 'the citation, and whether the certificate lasts 60 days or 30' },
  { key: 'MA/condo', title: 'Condominium 6(d) certificate', stage: 'before_closing', when: ['condo'], basis: 'unconfirmed' },

  { key: 'CT/agency', title: 'Agency disclosure notice', stage: 'first_meeting', note: 'For anyone who may become a party to the sale.', basis: 'secondary', citation: 'CGS 20-325d', source: 'open-exam-prep.com' },
  { key: 'CT/agency-posted', title: 'Agency notice on display', stage: 'open_house', duty: 'post', note: "For as long as you don't discuss what a visitor needs.", basis: 'unconfirmed' },
  { key: 'CT/condition', title: 'Residential property condition report', stage: 'before_offer', when: ['building'], note: `${UP_TO_FOUR} Not for an estate or a newly built home.`, basis: 'secondary', citation: 'CGS 20-327b, 20-327c', source: 'homepaird.com' },
  { key: 'CT/foundation', title: 'Report on the condition of the foundation', stage: 'before_offer', when: ['building'], note: 'Only for some foreclosures and municipal transfers, in affected towns.', basis: 'secondary', citation: 'CGS 20-327b', source: 'homepaird.com', unconfirmed: 'which sales it covers' },
  { key: 'CT/resale', title: "Association's resale certificate", stage: 'before_closing', when: ['condo or HOA'], basis: 'unconfirmed' },
  { key: 'CT/alarms', title: 'Smoke and carbon monoxide alarm statement', stage: 'at_closing', when: ['building'], note: UP_TO_TWO, basis: 'unconfirmed' },

  { key: 'RI/agency', title: 'Signed relationship disclosure', stage: 'before_confidences', note: "A buyer's assets and motives count as confidential.", basis: 'official', citation: 'RIGL 5-20.6-8', source: 'rilin.state.ri.us' },
  { key: 'RI/condition', title: "Seller's disclosure form", stage: 'before_offer', note: 'For land, and homes of up to four units.', basis: 'secondary', citation: 'RIGL 5-20.8-2', source: 'realestate.uslegal.com', unconfirmed: TIMING },
  { key: 'RI/resale', title: "Association's resale certificate", stage: 'before_contract', when: ['condo'], basis: 'unconfirmed' },
  { key: 'RI/lead', title: 'Clause that gives ten days for a lead inspection', stage: 'in_contract', when: ['built before 2011'], note: UP_TO_FOUR, basis: 'official', citation: 'RIGL 5-20.8-11', source: 'lawserver.com' },
  { key: 'RI/cesspool', title: 'Clause that gives ten days for a cesspool inspection', stage: 'in_contract', when: ['septic'], note: 'If there is a cesspool, or might be.', basis: 'official', citation: 'RIGL 5-20.8-13, 23-19.15-12', source: 'rilin.state.ri.us' },
  { key: 'RI/alarms', title: 'Smoke and carbon monoxide alarm certificate', stage: 'before_closing', when: ['building'], basis: 'unconfirmed' },

  { key: 'NH/agency', title: 'Brokerage relationship disclosure', stage: 'first_meeting', basis: 'official', citation: 'Rea 701.01(a)', source: 'nh.gov' },
  { key: 'NH/agency-posted', title: 'Agency notice on display', stage: 'open_house', duty: 'post', basis: 'official', citation: 'Rea 701.01(d)', source: 'nh.gov' },
  { key: 'NH/utilities', title: 'Disclosure of water supply, sewage and insulation', stage: 'before_offer', when: ['building'], note: UP_TO_FOUR, basis: 'unconfirmed' },
  { key: 'NH/condo', title: 'Notice of condominium information', stage: 'before_offer', when: ['condo'], basis: 'unconfirmed' },
  { key: 'NH/hazards', title: 'Notice of radon, arsenic, lead and PFAS', stage: 'before_contract', when: ['building'], basis: 'secondary', citation: 'RSA 477:4-a', source: 'pfas.foxrothschild.com', unconfirmed: 'which sales it covers' },
  { key: 'NH/flood', title: 'Notice of flood risk', stage: 'before_contract', when: ['building'], basis: 'unconfirmed' },
  { key: 'NH/septic', title: 'Evaluation of a waterfront septic system', stage: 'before_closing', when: ['septic', 'waterfront'], note: 'If the system is no more than 250 feet from protected water.', basis: 'secondary', citation: 'RSA 485-A:39', source: 'nhar.org' },

  { key: 'VT/agency', title: 'Mandatory consumer disclosure form', stage: 'before_confidences', note: 'Also due before a showing.', basis: 'secondary', source: 'open-exam-prep.com', unconfirmed: "the rule's number, and whether a posted notice is enough at an open house" },
  { key: 'VT/flood', title: 'Flood risk disclosure', stage: 'before_contract', basis: 'secondary', citation: '27 VSA 380', source: 'valleyreporter.com', unconfirmed: 'how the question about maps changed in 2025' },
  { key: 'VT/lead', title: "Vermont's materials on lead", stage: 'before_contract', when: ['built before 1978'], basis: 'unconfirmed' },
  { key: 'VT/well', title: 'Materials on testing well water', stage: 'after_contract', when: ['well'], basis: 'unconfirmed' },
  { key: 'VT/resale', title: "Association's resale certificate", stage: 'before_closing', when: ['condo or HOA'], basis: 'unconfirmed' },
  { key: 'VT/alarms', title: 'Smoke and carbon monoxide alarm certificate', stage: 'at_closing', when: ['single family'], basis: 'official', citation: '9 VSA 2883', source: 'statutes.laws.com' },

  { key: 'ME/agency', title: 'Form 3, on brokerage relationships', stage: 'first_contact', note: 'Electronic contact counts too.', basis: 'official', citation: '02-039 CMR ch. 410, § 9', source: 'regulations.justia.com' },
  { key: 'ME/condition', title: "Seller's property disclosure", stage: 'before_offer', when: ['building'], note: UP_TO_FOUR, basis: 'unconfirmed' },
  { key: 'ME/flood', title: 'Flood risk disclosure, with the map panel', stage: 'before_offer', when: ['building'], note: UP_TO_FOUR, basis: 'official', citation: '33 MRS 173(7)', source: 'fastdemocracy.com', unconfirmed: TIMING },
  { key: 'ME/resale', title: "Association's resale certificate", stage: 'before_contract', when: ['condo'], basis: 'unconfirmed' },
  { key: 'ME/septic', title: 'Inspection of a shoreland septic system', stage: 'before_closing', when: ['septic', 'waterfront'], note: 'If the system is in a shoreland area.', basis: 'unconfirmed' },

  { key: 'NY/procedures', title: "Brokerage's standardized operating procedures", stage: 'standing', duty: 'post', basis: 'secondary', citation: 'RPL 442-h(4)', source: 'landstone.co' },
  { key: 'NY/agency', title: 'Agency relationship disclosure', stage: 'first_contact', when: ['building'], note: 'For condos, co-ops and homes of up to four units.', basis: 'official', citation: 'RPL 443', source: 'newyork.public.law', unconfirmed: `${TIMING}, and that a posted notice is not enough` },
  { key: 'NY/discrimination', title: 'Housing anti-discrimination disclosure', stage: 'first_contact', basis: 'secondary', citation: '19 NYCRR 175.28', source: 'hauseit.com' },
  { key: 'NY/fair-housing-posted', title: 'Posted fair housing notice', stage: 'open_house', duty: 'post', basis: 'secondary', citation: '19 NYCRR 175.29', source: 'hauseit.com' },
  { key: 'NY/condition', title: 'Property condition disclosure, flooding included', stage: 'before_contract', when: ['house'], note: `${UP_TO_FOUR} Not for a condo, a co-op or an estate.`, basis: 'secondary', citation: 'RPL 462–466', source: 'conta.cc', unconfirmed: 'that the form changed in July 2025' },
  { key: 'NY/farmland', title: 'Notice of an agricultural district', stage: 'before_contract', note: 'Only if the property lies in one.', basis: 'unconfirmed' },
  { key: 'NY/alarms', title: 'Smoke and carbon monoxide alarm affidavit', stage: 'at_closing', when: ['building'], note: UP_TO_TWO, basis: 'unconfirmed' },

  { key: 'FL/agency', title: 'Notice of single agency or of no relationship', stage: 'before_showing', note: 'Unless you act as a transaction broker.', basis: 'secondary', citation: 'FS 475.278', source: 'floridarealtors.org', unconfirmed: 'that an open house is exempt until you ask for something confidential' },
  { key: 'FL/flood', title: 'Flood risk disclosure', stage: 'before_contract', note: 'For residential property.', basis: 'secondary', citation: 'FS 689.302', source: 'dunlapmoran.com', unconfirmed: 'that it has covered known flood damage since October 1, 2025' },
  { key: 'FL/radon', title: 'Radon gas notice', stage: 'before_contract', when: ['building'], basis: 'secondary', citation: 'FS 404.056(5)', source: 'legalclarity.org', unconfirmed: TIMING },
  { key: 'FL/property-tax', title: 'Property tax disclosure summary', stage: 'before_contract', note: 'For residential property.', basis: 'secondary', citation: 'FS 689.261', source: 'legalclarity.org', unconfirmed: TIMING },
  { key: 'FL/known-defects', title: 'Hidden defects known to the seller', stage: 'before_contract', note: 'If there are any, even in an as-is sale.', basis: 'secondary', citation: 'Johnson v. Davis, 480 So. 2d 625', source: 'legalclarity.org', unconfirmed: TIMING },
  { key: 'FL/hoa', title: 'Homeowners association disclosure summary', stage: 'before_contract', when: ['HOA'], note: 'If owners must belong to it.', basis: 'secondary', citation: 'FS 720.401', source: 'lexblog.com', unconfirmed: 'the period of three days' },
  { key: 'FL/condo', title: 'Condominium documents for a resale', stage: 'before_contract', when: ['condo'], basis: 'secondary', citation: 'FS 718.503(2)', source: 'floridarealtors.org', unconfirmed: 'the period of seven days since July 1, 2025, and that milestone and reserve reports are included' },
  { key: 'FL/coast', title: 'Coastal property disclosure', stage: 'before_contract', when: ['waterfront'], note: 'If the property lies seaward of the coastal control line.', basis: 'secondary', citation: 'FS 161.57', source: 'weisshandler.com', unconfirmed: `${TIMING}, and which sales it covers` },
];
