import { links } from '@open-house/contract/core/links';
import type { VNode } from 'preact';
import { defineFeatureWithoutApi } from '../../http/feature';
import { definePages, type PageRoute } from '../../pages/define-pages';
import type { OperatorChoices } from '../../services';
import { deletionPage } from './deletion-page';
import { privacyPage } from './privacy-page';
import { supportPage } from './support-page';
import { termsPage } from './terms-page';

/** The app links here, so that the operator can name a page of their own with no new release. */
const operatorsOr =
  (
    setting: Extract<keyof OperatorChoices, `${string}Url`>,
    page: (operator: OperatorChoices) => VNode,
  ): PageRoute['show'] =>
  ({ operator }) =>
    Promise.resolve(operator[setting] ?? page(operator));

const pages = definePages(
  { path: links.privacy(), show: operatorsOr('privacyUrl', privacyPage) },
  { path: links.terms(), show: operatorsOr('termsUrl', termsPage) },
  { path: links.support(), show: operatorsOr('supportUrl', supportPage) },
  { path: links.accountDeletion(), show: deletionPage },
);

export const legal = defineFeatureWithoutApi({ pages });
