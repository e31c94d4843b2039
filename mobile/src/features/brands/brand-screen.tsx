import {
  brandInput,
  NO_BRAND,
  parseColor,
  type Brand,
  type BrandInput,
} from '@open-house/contract/brands/brand';
import { brandsApi } from '@open-house/contract/brands/endpoints';
import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { RouteRow } from '@/ui/route-row';
import { LoadedScreen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { BrandPreview } from './brand-preview';
import { ColorField } from './color-field';
import { PictureField } from './picture-field';

const TITLE = 'Your brand';

interface BrandFormProps {
  title: string;
  saved: Brand;
  /** What shows where the form is blank. */
  fallback?: Brand;
  save: (brand: BrandInput) => Promise<void>;
  children: ReactNode;
}

function BrandForm({
  title,
  saved,
  fallback = NO_BRAND,
  save,
  children,
}: BrandFormProps): ReactElement {
  const { goBack } = useScreenRouter();
  const form = useForm({
    schema: brandInput,
    saved,
    async onSubmit(brand) {
      await save(brand);
      toast.success('Brand saved.');
      goBack();
    },
  });
  const { color, logoId, photoId } = useWatch({ control: form.control });
  return (
    <FormScreen title={title} form={form} submitLabel="Save" wide>
      <Panes>
        <Pane pinned>
          <BrandPreview
            color={parseColor(color ?? '') ?? fallback.color}
            logoId={logoId ?? fallback.logoId}
            photoId={photoId ?? fallback.photoId}
          />
          {children}
        </Pane>
        <Pane>
          <ColorField form={form} />
          <PictureField form={form} name="logoId" label="Logo" hint="It is shown on white." />
          <PictureField form={form} name="photoId" label="Photo" />
        </Pane>
      </Panes>
    </FormScreen>
  );
}

function Brands(): ReactElement {
  const { of } = useLocalSearchParams<{ of?: 'team' }>();
  const { team } = useUser();
  const saveOwn = useWrite(brandsApi.save);
  const saveTeams = useWrite(brandsApi.saveForTeam);
  const leadsTeam = team?.seat === 'lead';
  return (
    <LoadedScreen title={TITLE} wide query={useRead(brandsApi.mine, {})}>
      {(brands) =>
        leadsTeam && of === 'team' ? (
          <BrandForm
            title="Team brand"
            saved={brands.team}
            save={(brand) => saveTeams({ teamId: team.id, ...brand })}
          >
            <Notice text={`Everyone in ${team.name} shows this, unless they set their own.`} />
          </BrandForm>
        ) : (
          <BrandForm title={TITLE} saved={brands.own} fallback={brands.team} save={saveOwn}>
            {team && <Notice text={`What you leave blank comes from ${team.name}.`} />}
            {leadsTeam && (
              <RowGroup>
                <RouteRow icon={Users} title="Team brand" route="/brand?of=team" />
              </RowGroup>
            )}
          </BrandForm>
        )
      }
    </LoadedScreen>
  );
}

export function BrandScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE}>
      <Brands />
    </VerifiedOnly>
  );
}
