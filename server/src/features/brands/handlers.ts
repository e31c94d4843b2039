import { NO_BRAND, type Brand, type BrandInput } from '@open-house/contract/brands/brand';
import { brandsApi } from '@open-house/contract/brands/endpoints';
import { verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { findAgentProfile, setAgentPhoto } from '../agents/profiles';
import { holdPhotos } from '../photos/prune';
import { teamLead } from '../teams/access';

type Owner = 'agentId' | 'teamId';

async function readBrand({ db }: Context, owner: Owner, id: string | null): Promise<Brand> {
  const found = await db.selectFrom('brands').selectAll().where(owner, '=', id).executeTakeFirst();
  return found ?? NO_BRAND;
}

async function storeBrand(
  context: Context,
  owner: Owner,
  id: string,
  brand: BrandInput,
): Promise<void> {
  for (const field of ['logoId', 'photoId'] as const)
    if (brand[field]) await holdPhotos(context, field, [brand[field]]);
  const row = { ...brand, [owner]: id };
  await context.db
    .insertInto('brands')
    .values(row)
    .onConflict((conflict) => conflict.column(owner).doUpdateSet(row))
    .execute();
}

export const brands = defineFeature(brandsApi, {
  access: { verifiedAgent, teamLead },
  handlers: {
    async mine(context) {
      const { id, teamId } = context.caller;
      const [own, team, profile] = await Promise.all([
        readBrand(context, 'agentId', id),
        readBrand(context, 'teamId', teamId),
        findAgentProfile(context, id),
      ]);
      return { own: { ...own, photoId: profile?.photoId ?? null }, team };
    },

    save: (request) =>
      atomically(request, async (context) => {
        const { caller, input } = context;
        const { photoId, ...brand } = input;
        await storeBrand(context, 'agentId', caller.id, brand);
        if (photoId !== undefined) await setAgentPhoto(context, caller.id, photoId);
        await announce(context, 'accounts', [caller.id]);
      }),

    saveForTeam: (request) =>
      atomically(request, (context) =>
        storeBrand(context, 'teamId', context.teamId, context.input),
      ),
  },
});
