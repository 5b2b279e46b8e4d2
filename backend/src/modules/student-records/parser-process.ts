// Parsing runs in a child process, which alone loads the parsers and frees its memory when idle.
// A worker thread would not contain a fatal V8 error, which a huge cell address in a workbook causes.
import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import type { ErrorBody } from '@reencuentro/contracts/errors';
import pLimit from 'p-limit';

import { ApiError } from '#http/api-error';

import type { ParsedFile, ParseTask } from './parser';

const PARSE_TIMEOUT_MS = 45_000;
const IDLE_TIMEOUT_MS = 10_000;

const runExclusively = pLimit(1);
let idleParser: { child: ChildProcess; timer: NodeJS.Timeout } | undefined;

function acquireParser(): ChildProcess {
  clearTimeout(idleParser?.timer);
  const child = idleParser?.child;
  idleParser = undefined;
  if (child?.connected && !child.killed) return child;
  const loaderUrl = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));
  return fork(new URL('parser-main.ts', import.meta.url), {
    execArgv: ['--max-old-space-size=768', '--import', loaderUrl.href],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

/** An idle parser does not keep the server running, and exits when the server does. */
function releaseParser(child: ChildProcess): void {
  child.unref();
  child.channel?.unref();
  idleParser = { child, timer: setTimeout(() => child.kill(), IDLE_TIMEOUT_MS).unref() };
}

async function runTask(task: ParseTask): Promise<ParsedFile | ErrorBody> {
  const child = acquireParser();
  const timer = setTimeout(() => child.kill('SIGKILL'), PARSE_TIMEOUT_MS);
  const listeners = new AbortController();
  try {
    child.send(task);
    const [result] = await Promise.race(
      ['message', 'exit'].map((name) => once(child, name, { signal: listeners.signal })),
    );
    if (child.signalCode)
      throw new ApiError('record_file_too_large', "file exceeds the parser's time or memory limit");
    if (child.exitCode !== null) throw new Error(`the parser exited with code ${child.exitCode}`);
    releaseParser(child);
    return result as ParsedFile | ErrorBody;
  } finally {
    clearTimeout(timer);
    listeners.abort();
  }
}

export async function parseRecordFile(task: ParseTask): Promise<ParsedFile> {
  const result = await runExclusively(runTask, task);
  if ('code' in result) throw new ApiError(result.code, result.message);
  return result;
}
