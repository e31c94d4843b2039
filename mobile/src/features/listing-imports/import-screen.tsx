import { ENCODINGS } from '@open-house/contract/core/encodings';
import { countOf, valuesOf } from '@open-house/contract/core/words';
import { listingImportsApi, MAX_IMPORT_ROWS } from '@open-house/contract/listing-imports/endpoints';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { ClaimRow } from '@/features/listing-feed/claim-row';
import { Button } from '@/ui/button';
import { EncodingChoice } from '@/ui/encoding-choice';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { ChoiceRow } from './choice-row';
import { ImportFooter } from './import-footer';
import { OutcomeCard } from './outcome-card';
import { PreviewStep } from './preview-step';
import { RowNotes } from './row-notes';
import { useImport, type Importer } from './use-import';

const TITLE = 'Import listings';
const LIMITS = `${countOf(MAX_IMPORT_ROWS, 'row')} and ${listingImportsApi.run.upload.maxMegabytes} MB`;

function Introduction(): ReactElement {
  return (
    <>
      <Empty
        icon={Upload}
        title="Retype nothing"
        hint="Export your listings from your listing service, and choose the file here."
      />
      <ClaimRow />
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title="CSV, Excel or RESO JSON"
          detail={`Up to ${LIMITS}`}
        />
        <ListRow
          icon={ListChecks}
          title="Check it first"
          detail="Nothing is saved until you say so"
        />
        <ListRow
          icon={RefreshCw}
          title="Import again any time"
          detail="Your edits in the app are kept"
        />
      </RowGroup>
    </>
  );
}

function Step(importer: Importer): ReactElement {
  const { picked, preview, outcome, work, choices, choose, chooseFile } = importer;
  if (picked && importer.needsEncoding)
    return <EncodingChoice fileName={picked.name} onChoose={(encoding) => choose({ encoding })} />;
  if (!picked || !preview) return <Introduction />;
  if (work?.step === 'run') return <Empty icon={Upload} title="Importing" hint={picked.name} />;
  if (outcome) {
    return (
      <>
        <Empty icon={CircleCheck} title="Import finished" hint={picked.name} />
        <OutcomeCard outcome={outcome} />
        <RowNotes outcome={outcome} />
      </>
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title="Not saved yet"
          value={picked.name}
          trailing={<Button kind="quiet" compact label="Change" onPress={chooseFile} />}
        />
        {choices.encoding && (
          <ChoiceRow
            title="Encoding"
            detail={ENCODINGS[choices.encoding].name}
            question="How was the file saved?"
            options={valuesOf(ENCODINGS).map((value) => ({ value, label: ENCODINGS[value].name }))}
            value={choices.encoding}
            onChange={(encoding) => choose({ encoding })}
          />
        )}
      </RowGroup>
      <PreviewStep preview={preview} choices={choices} choose={choose} />
    </>
  );
}

export function ImportScreen(): ReactElement {
  const importer = useImport();
  const { preview, outcome, work } = importer;
  const isPreviewing = preview && !outcome && work?.step !== 'run';
  return (
    <VerifiedOnly title={TITLE}>
      <Screen title={TITLE} wide={isPreviewing} footer={<ImportFooter {...importer} />}>
        <Step {...importer} />
      </Screen>
    </VerifiedOnly>
  );
}
