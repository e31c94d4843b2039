import { usePathname } from 'expo-router';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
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

export const useConfirm = (): Confirm => useProvided(ConfirmContext);

function QuestionSheet({
  title,
  message,
  action,
  answer,
}: Question & { answer: (isConfirmed: boolean) => void }): ReactElement {
  const pathname = usePathname();
  const [askedAt] = useState(pathname);
  // It must not stand over a screen that has opened since, such as a safety alert.
  useEffect(() => {
    if (pathname !== askedAt) answer(false);
  }, [pathname, askedAt, answer]);

  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button label={action} onPress={() => answer(true)} />
          <Button kind="quiet" label="Not now" onPress={() => answer(false)} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}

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
      {asked && <QuestionSheet {...asked} answer={answer} />}
    </ConfirmContext>
  );
}
