import { isDeepStrictEqual } from 'node:util';
import { dayOf } from '@open-house/contract/core/time';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { BUYING_KINDS } from '@open-house/contract/visits/party';
import {
  asParty,
  byId,
  changed,
  column,
  removed,
  where,
  whoCan,
  whoHas,
} from '../../../test/simulation/facts';

export const commands = {
  send(town) {
    const { listingId } = town.pick(where(town.rows.presentParties, { part: 'seller' }));
    return asParty(
      town,
      listingId,
      'manage',
    )(reportsApi.send, { listingId, note: town.newText('A good week') });
  },
};

function countRows(rows, listingId) {
  const visitId = column(
    where(rows.visits, { listingId, leftOut: false, kind: BUYING_KINDS }),
    'id',
  );
  const given = [
    ...where(rows.feedback, { visitId }),
    ...where(rows.showingFeedback, { listingId }),
  ];
  const stars = column(given, 'overall');
  const sum = stars.reduce((total, each) => total + each, 0);
  return {
    visits: visitId.length,
    feedbackCount: stars.length,
    averageOverall: stars.length === 0 ? null : Math.round((10 * sum) / stars.length) / 10,
    favorites: where(rows.favorites, { listingId }).length,
  };
}

async function misreported({ rows, as }, listingId) {
  const [leadId] = whoCan(rows, listingId, 'lead');
  if (!leadId) return [];
  const { summary: figures } = await as(leadId)(reportsApi.activity, { listingId });
  const counted = countRows(rows, listingId);
  return isDeepStrictEqual({ ...figures, ...counted }, figures)
    ? []
    : { listingId, counted, figures };
}

export const invariants = {
  "the lead agent's figures agree with their rows": async (town) => {
    const touched = [
      'visits',
      'feedback',
      'showingFeedback',
      'favorites',
      'listingParties',
    ].flatMap((table) => [...changed(town, table), ...removed(town, table)]);
    const listingIds = [...new Set(column(touched, 'listingId'))];
    return (await Promise.all(listingIds.map((id) => misreported(town, id)))).flat();
  },

  'a sent report counts the visits that it lists': ({ rows }) =>
    rows.reports.filter(({ id: reportId, listingId, summary, from, to, timeZone, sentAt }) => {
      const listed = where(rows.reportVisits, { reportId, leftOut: false }).filter(({ visitId }) =>
        BUYING_KINDS.includes(byId(rows.visits, visitId).kind),
      );
      const fromAgents = where(rows.showingFeedback, { listingId }).filter(({ createdAt }) => {
        const day = dayOf(createdAt, timeZone);
        return createdAt <= sentAt && from <= day && day <= to;
      });
      return (
        summary.visits !== listed.length ||
        summary.feedbackCount !==
          listed.filter(({ feedback }) => feedback).length + fromAgents.length
      );
    }),

  'no sent report is lost': (town) => removed(town, 'reports'),
};

export const secrets = ({ rows }) =>
  rows.reports.map(({ id: reportId, listingId, note }) => ({
    text: note,
    readers: whoHas(rows, listingId, 'follow'),
    params: { reportId, listingId },
  }));
