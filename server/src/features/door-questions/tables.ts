import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../db/database';

declare module '../../db/database' {
  interface Tables {
    doorQuestions: {
      id: Generated<string>;
      agentId: string | null;
      /** Null once it is no longer asked. */
      position: number | null;
      prompt: string;
      choices: string[];
      required: boolean;
    };
    doorSettings: { agentId: string; namedFirst: boolean };
  }
}

export type DoorQuestionRow = Selectable<Tables['doorQuestions']>;
