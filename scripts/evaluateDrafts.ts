import { setTimeout as waitMs } from 'node:timers/promises';

import { MS_PER_SECOND } from '@/core/duration';
import { createFailure, type Result } from '@/core/result';

import { evaluateFile } from './drafts/evaluateFile';
import { parseArguments } from './drafts/parseArguments';

const waitForRetry = async (delaySec: number): Promise<void> => {
  console.error(`The server is at its limit. Retrying in ${delaySec} s.`);
  await waitMs(delaySec * MS_PER_SECOND);
};

const runEvaluation = async (): Promise<Result<string, string>> => {
  const args = parseArguments(process.argv.slice(2));
  if (!args) return createFailure('Usage: npm run eval:draft -- FILE [--url SERVER_URL]');
  const { filePath, serverUrl } = args;
  return evaluateFile(filePath, { serverUrl, printLine: console.log, waitForRetry });
};

void runEvaluation().then((summary) => {
  if (summary.isOk) {
    console.log(`\n${summary.value}`);
  } else {
    console.error(summary.error);
    process.exitCode = 1;
  }
});
