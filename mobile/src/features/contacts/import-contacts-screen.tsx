import { MAX_IMPORTED_CONTACTS, type ContactImport } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { NOT_UTF8, type Encoding } from '@open-house/contract/core/encodings';
import { isRefusal } from '@open-house/contract/core/errors';
import { countOf, formatNumber } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import type { PickedFile } from '@/device/picked-file';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EncodingChoice } from '@/ui/encoding-choice';
import { FirstFew } from '@/ui/first-few';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Stat, Stats } from '@/ui/stat';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { messageOf } from '@/ui/use-action';

const { maxMegabytes } = contactsApi.importFile.upload;

function Introduction(): ReactElement {
  return (
    <>
      <Empty
        icon={Upload}
        title="Bring your contacts"
        hint="Export them from Google, Outlook or your phone, and choose the file here."
      />
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title="CSV, Excel or vCard"
          detail={`Up to ${countOf(MAX_IMPORTED_CONTACTS, 'contact')} and ${maxMegabytes} MB`}
        />
        <ListRow
          icon={Users}
          title="Nobody is filed twice"
          detail="Your own tags and notes are kept"
        />
        <ListRow
          icon={MessageSquareText}
          title="Texts need consent"
          detail="Record it on a contact once they agree"
        />
      </RowGroup>
    </>
  );
}

function EntryNotes({
  title,
  notes,
}: {
  title: string;
  notes: ContactImport['skipped'];
}): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <Card role="group" aria-label={title}>
      <Text bold>{title}</Text>
      <FirstFew items={notes} count={5} noun="note">
        {({ place, reason }) => <Text size="small">{`${place}: ${reason}`}</Text>}
      </FirstFew>
    </Card>
  );
}

function Outcome({
  fileName,
  created,
  updated,
  unchanged,
  skipped,
  warnings,
  unusedColumns,
}: ContactImport & { fileName: string }): ReactElement {
  const counts = { New: created, Updated: updated, Skipped: skipped.length, Unchanged: unchanged };
  return (
    <>
      <Empty icon={CircleCheck} title="Import finished" hint={fileName} />
      <Card>
        <Stats>
          {Object.entries(counts).map(([label, count]) => (
            <Stat key={label} label={label} value={formatNumber(count)} />
          ))}
        </Stats>
      </Card>
      <EntryNotes title="What was skipped" notes={skipped} />
      <EntryNotes title="What to check" notes={warnings} />
      {unusedColumns.length > 0 && (
        <Notice title="Columns that were not imported" text={unusedColumns.join(', ')} />
      )}
    </>
  );
}

export function ImportContactsScreen({ title }: { title: string }): ReactElement {
  const { picker } = useDevice();
  const importFile = useWrite(contactsApi.importFile);
  const [outcome, setOutcome] = useState<ContactImport & { fileName: string }>();
  const [problem, setProblem] = useState<string>();
  const [undecoded, setUndecoded] = useState<PickedFile>();

  async function send(picked: PickedFile, encoding?: Encoding): Promise<void> {
    setOutcome(undefined);
    setProblem(undefined);
    try {
      setOutcome({ ...(await importFile({ file: picked.file, encoding })), fileName: picked.name });
    } catch (error) {
      if (isRefusal(error, NOT_UTF8)) setUndecoded(picked);
      else setProblem(messageOf(error));
    }
  }

  async function chooseFile(): Promise<void> {
    const [picked] = await picker.chooseDocument();
    if (!picked) return;
    setUndecoded(undefined);
    await send(picked);
  }

  const beforeImport = undecoded ? (
    <EncodingChoice fileName={undecoded.name} onChoose={(encoding) => send(undecoded, encoding)} />
  ) : (
    <Introduction />
  );
  const footer = (
    <>
      {problem && <Notice tone="danger" text={problem} />}
      {outcome && (
        <Button label="See your contacts" onPress={() => router.dismissTo('/contacts')} />
      )}
      <Button
        kind={outcome ? 'quiet' : 'primary'}
        label={outcome ? 'Import another file' : 'Choose a file'}
        onPress={chooseFile}
      />
    </>
  );
  return (
    <VerifiedOnly title={title}>
      <Screen title={title} footer={footer}>
        {outcome ? <Outcome {...outcome} /> : beforeImport}
      </Screen>
    </VerifiedOnly>
  );
}
