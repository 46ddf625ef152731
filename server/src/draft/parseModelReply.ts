import type { z } from 'zod';

import { createTransientTimer } from '@/core/draft/createTransientTimer';
import { parseJson } from '@/core/json';
import { listCrossFieldIssues } from '@/core/timer/validateTimer';

import { type ModelReply, modelReplySchema } from './modelReplySchema';

export interface ParsedModelReply {
  /** `undefined` unless the reply matches `modelReplySchema`. */
  timer?: ModelReply['timer'];
  /** One line for each violated rule, such as `timer.items.0.repeat: repeatOutOfRange`. */
  issues: string[];
}

const formatIssue = (path: PropertyKey[], message: string): string =>
  `${path.map(String).join('.') || 'reply'}: ${message}`;

/** A union's own message is only "Invalid input", so report the branch whose `kind` matches. */
const formatSchemaIssue = (issue: z.core.$ZodIssue, parentPath: PropertyKey[]): string[] => {
  const path = [...parentPath, ...issue.path];
  const branches = issue.code === 'invalid_union' ? issue.errors : [];
  const branchIssues = branches.find((issues) => issues.every((entry) => entry.path[0] !== 'kind'));
  return branchIssues
    ? branchIssues.flatMap((branchIssue) => formatSchemaIssue(branchIssue, path))
    : [formatIssue(path, issue.message)];
};

/** Checks `content` against the reply schema, then against the rules that Save enforces. */
export const parseModelReply = (content: string): ParsedModelReply => {
  const json = parseJson(content);
  if (json === undefined) return { issues: [formatIssue([], 'not valid JSON')] };

  const parsed = modelReplySchema.safeParse(json);
  if (!parsed.success) {
    return { issues: parsed.error.issues.flatMap((issue) => formatSchemaIssue(issue, [])) };
  }

  const { timer } = parsed.data;
  const timerIssues = timer ? listCrossFieldIssues(createTransientTimer(timer)) : [];
  return {
    timer,
    issues: timerIssues.map(({ path, code }) => formatIssue(['timer', ...path], code)),
  };
};
