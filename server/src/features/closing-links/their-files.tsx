import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import { sideOf, SIDES } from '@open-house/contract/closings/roles';
import { MAX_DOCUMENT_MEGABYTES } from '@open-house/contract/compliance/document';
import { endpointPath } from '@open-house/contract/core/client';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import type { VNode } from 'preact';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { requirePdf } from '../../files/require-pdf';
import { withUpload, type Upload } from '../../http/read-upload';
import { SelectField, type FormValues } from '../../pages/form';
import { Section } from '../../pages/parts';
import { PdfForm } from '../../pages/pdf-form';
import { addFile } from '../closing-files/files';
import type { ClosingFileRow } from '../closing-files/tables';
import { changeClosing } from '../closings/guarded-closing';
import type { StepRow } from '../closings/tables';
import { tell } from '../closings/tell';
import type { LinkPageContext } from '../private-links/link-page';
import { openLink } from '../private-links/open-link';
import { CLOSING_LINK, grantByLink, type ParticipantGrant } from './access';
import type { ParticipantRow } from './tables';
import { readTheirPart, seesFilesOn } from './their-part';

const UPLOADS: RateLimit = { name: 'closing-link-files', tries: 50, per: DAY };

type Holder = LinkPageContext & ParticipantGrant;

/** Whoever sent the link can open it, so nothing on a link that crosses sides is private. */
const crossesSides = ({ role, invitedBy }: ParticipantRow): boolean => sideOf(role) !== invitedBy;

interface FilesProps {
  holder: Holder;
  files: ClosingFileRow[];
  /** None once the closing takes no more files. */
  steps: StepRow[];
}

export function Files({ holder: { link, participant }, files, steps }: FilesProps): VNode | null {
  const choices = steps.filter((step) => seesFilesOn(participant, step));
  if (files.length + choices.length === 0) return null;
  return (
    <Section title="Files">
      {files.map(({ id, name }) => (
        <a
          class="card"
          href={endpointPath(closingLinksApi.download, {
            linkToken: link.token,
            closingFileId: id,
          })}
        >
          <b>{name}</b>
        </a>
      ))}
      {choices.length > 0 && (
        <PdfForm kind="secondary">
          <SelectField
            name="milestoneId"
            label="For which step"
            options={Object.fromEntries(choices.map(({ id, title }) => [id, title]))}
          />
          <p class="small muted">
            {crossesSides(participant)
              ? 'Both sides can open it: the buyers, the sellers and their agents.'
              : `Only the ${SIDES[participant.invitedBy]} can open it, unless its agent shares it.`}
          </p>
        </PdfForm>
      )}
    </Section>
  );
}

async function attach(context: Holder, { milestoneId }: FormValues, file: Upload): Promise<void> {
  const { closing, participant, link } = context;
  // An upload can take minutes, and the link may have been turned off meanwhile.
  await grantByLink(context, await openLink(context, CLOSING_LINK, link.token));
  const { steps } = await readTheirPart(context);
  const step = steps.find(({ id }) => id === milestoneId);
  if (!step || !seesFilesOn(participant, step)) refuse(NOT_FOUND);
  const { isNew } = await addFile(context, file, {
    closingId: closing.id,
    milestoneId: step.id,
    side: participant.invitedBy,
    isShared: crossesSides(participant),
    uploaderId: null,
  });
  if (isNew)
    await tell(context, closing, {
      only: participant.invitedBy,
      title: `${participant.name} attached a file`,
      body: dotted(step.title, closing.address),
    });
}

export async function handInFile(holder: Holder): Promise<void> {
  await rateLimit(holder, UPLOADS, holder.participant.id);
  await withUpload(
    holder,
    holder.response.request,
    MAX_DOCUMENT_MEGABYTES,
    async (fields, file) => {
      await requirePdf(holder, file);
      await changeClosing(holder, (context) => attach(context, { ...fields }, file));
    },
  );
}
