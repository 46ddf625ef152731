import { readFile } from 'node:fs/promises';

import { createFailure, createSuccess, type Result } from '@/core/result';

import { fetchDraftReply, type WaitForRetry } from './fetchDraftReply';
import { parseExamples } from './parseExamples';
import { scoreReply } from './scoreReply';

export interface EvaluationOptions {
  serverUrl: string;
  printLine: (line: string) => void;
  waitForRetry: WaitForRetry;
}

/** Scores the examples one at a time, printing each verdict. Resolves to the summary line. */
export const evaluateFile = async (
  filePath: string,
  { serverUrl, printLine, waitForRetry }: EvaluationOptions,
): Promise<Result<string, string>> => {
  const text = await readFile(filePath, 'utf8').catch(() => undefined);
  if (text === undefined) return createFailure(`Cannot read the file ${filePath}.`);
  const examples = parseExamples(text);
  if (!examples.isOk) return createFailure(`${filePath}: ${examples.error}`);

  let correctCount = 0;
  for (const example of examples.value) {
    const reply = await fetchDraftReply(serverUrl, example.description, waitForRetry);
    if (!reply.isOk) return reply;

    const { isCorrect, expected, actual } = scoreReply(example, reply.value);
    printLine(`${isCorrect ? 'PASS' : 'FAIL'} ${JSON.stringify(example.description)}`);
    if (isCorrect) {
      correctCount += 1;
    } else {
      printLine(`  expected ${String(expected)}`);
      printLine(`  actual   ${String(actual)}`);
    }
  }

  const exampleCount = examples.value.length;
  const percentage = ((100 * correctCount) / exampleCount).toFixed(1);
  return createSuccess(`${correctCount} of ${exampleCount} correct (${percentage}%)`);
};
