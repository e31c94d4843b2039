import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { brand, brandInput } from './brand';

export const brandsApi = defineEndpoints({
  mine: {
    method: 'GET',
    path: '/me/brand',
    summary: "Your brand, and your team's, which fills in whatever yours leaves blank",
    access: 'verifiedAgent',
    output: object({ own: brand, team: brand }),
    topics: ['accounts', 'teams'],
  },
  save: {
    method: 'PUT',
    path: '/me/brand',
    summary: 'Set your color, logo and photo. A part left out stays, and null clears it.',
    access: 'verifiedAgent',
    input: brandInput,
    topics: ['accounts'],
  },
  saveForTeam: {
    method: 'PUT',
    path: '/teams/:teamId/brand',
    summary: 'The same for your team',
    access: 'teamLead',
    input: brandInput,
    topics: ['teams'],
  },
});
