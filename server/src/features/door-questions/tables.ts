import type { Generated } from 'kysely';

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
