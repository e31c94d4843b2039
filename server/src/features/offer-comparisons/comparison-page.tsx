import { endpointPath } from '@open-house/contract/core/client';
import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import { cautionsOf, NET_TO_SELLER, SMALL_PRINT } from '@open-house/contract/net-sheets/net-sheet';
import {
  compareOffers,
  groupOffers,
  highestNet,
} from '@open-house/contract/offer-comparisons/comparison';
import { offerComparisonsApi } from '@open-house/contract/offer-comparisons/endpoints';
import { nameOf, type Offer } from '@open-house/contract/offers/offer';
import { OFFER_STATUSES } from '@open-house/contract/offers/status';
import type { VNode } from 'preact';
import { AgentCard } from '../../pages/brand';
import { Layout } from '../../pages/layout';
import { HomeHeading, LinkButton, Notice, Section } from '../../pages/parts';
import { WholeTimes } from '../../pages/whole-times';
import { findBrandedAgent } from '../brands/branded-agent';
import { readOffers } from '../offers/read-offers';
import { linkPage } from '../private-links/link-page';
import { COMPARISON_LINK, listingByLink } from './access';

// Each label takes a line of its own, which leaves a phone's whole width to the offers.
const STYLES = `
main{max-width:900px}
.offers{overflow-x:auto}
table{width:100%;border-collapse:collapse;text-align:left}
tr{display:grid;grid-template-columns:repeat(var(--offers),minmax(6.625rem,1fr));gap:2px 8px;padding:8px;border-top:1px solid var(--line)}
th,td{padding:0;overflow-wrap:normal}
tbody th{grid-column:1/-1;position:sticky;left:8px;justify-self:start}
tbody .caption{font-weight:400}
.differs{background:var(--surface);font-weight:600}
`;

function SideBySide({ title, offers }: { title: string; offers: Offer[] }): VNode {
  const best = highestNet(offers);
  return (
    <Section title={title}>
      <div class="offers" role="region" aria-label={title} tabindex={0}>
        <table class="small" style={`--offers:${offers.length}`}>
          <thead>
            <tr>
              {offers.map((offer) => (
                <th scope="col">
                  <p class="title">{nameOf(offer)}</p>
                  <p class="caption muted">
                    {dotted(OFFER_STATUSES[offer.status], offer === best && 'Highest net')}
                  </p>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            <tr class="positive">
              <th scope="row">{NET_TO_SELLER}</th>
              {offers.map(({ netToSeller }) => (
                <td>
                  <b>{formatMoney(netToSeller)}</b>
                </td>
              ))}
            </tr>
            {compareOffers(offers).map(({ label, cells, differs }) => (
              <tr class={differs ? 'differs' : undefined}>
                <th scope="row" class="caption muted">
                  {dotted(label, !differs && offers.length > 1 && 'same')}
                </th>
                {cells.map((cell) => (
                  <td>
                    <WholeTimes>{cell}</WholeTimes>
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </Section>
  );
}

export const comparisonPage = linkPage(COMPARISON_LINK, {
  async show(context) {
    const { link } = context;
    const listing = await listingByLink(context, link);
    const offers = await readOffers(context, listing);
    const agent = await findBrandedAgent(context, link.issuerId);
    const cautions = cautionsOf(offers).join('\n');
    const pdf = endpointPath(offerComparisonsApi.pdfByLink, { linkToken: link.token });
    return (
      <Layout title={`Offers on ${listing.address}`} color={agent?.color} styles={STYLES}>
        <h1>Your offers</h1>
        <HomeHeading home={listing} />
        {cautions && <Notice tone="warning">{cautions}</Notice>}
        {groupOffers(offers).map((group) => (
          <SideBySide {...group} />
        ))}
        {offers.length === 0 ? (
          <Notice title="No offer yet">Keep this link. It shows each offer as it comes in.</Notice>
        ) : (
          <>
            <LinkButton href={pdf} label="Download the PDF" />
            <p class="caption muted">{SMALL_PRINT}</p>
          </>
        )}
        {agent && <AgentCard agent={agent} role="Your agent" />}
      </Layout>
    );
  },
});
