import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { useProvided } from './use-provided';

interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | undefined>(undefined);

/** iOS shows one modal at a time, so close a sheet before you ask. */
export const useConfirm = (): Confirm => useProvided(ConfirmContext);

export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
  const [asked, setAsked] = useState<Question & { resolve: (isConfirmed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(isConfirmed: boolean): void {
    asked?.resolve(isConfirmed);
    setAsked(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Sheet
          title={asked.title}
          onClose={() => answer(false)}
          footer={
            <>
              <Button label={asked.action} onPress={() => answer(true)} />
              <Button kind="quiet" label="Not now" onPress={() => answer(false)} />
            </>
          }
        >
          <Text color="muted">{asked.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
