import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { consumerOrVerifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { plannerOf, selectTours, type StoredTour } from './load-tour';
import { maySeeTour } from './viewers';

export interface TourGrant extends SignedIn {
  tour: StoredTour;
}

export async function tourViewer(request: AccessRequest): Promise<TourGrant> {
  const { caller } = consumerOrVerifiedAgent(request);
  const tour = await selectTours(request)
    .where('id', '=', param(request, 'tourId'))
    .where(maySeeTour(caller.id))
    .executeTakeFirst();
  return { caller, tour: tour ?? refuse(NOT_FOUND) };
}

export async function tourPlanner(request: AccessRequest): Promise<TourGrant> {
  const grant = await tourViewer(request);
  return plannerOf(grant.tour) === grant.caller.id ? grant : refuse(NOT_ALLOWED);
}

export async function tourAgent(request: AccessRequest): Promise<TourGrant> {
  const grant = await tourPlanner(request);
  return grant.tour.kind === 'showings' ? grant : refuse(NOT_ALLOWED);
}
