import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { type CloudContent, downloadCloudContents } from './cloud-contents';
import { queryDatabase } from './fault-environment';
import type { Ledger } from './ledger';
import type { SimulatedPhone } from './simulated-phone';
import { unwrapResponse } from '../../src/api/client';
import { runDatabaseCommand } from '../stack/database';
import type { ServerStack } from '../stack/server-stack';

/** Several times the app's longest retry delay, which is 60 s. */
const DRAIN_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 2_000;

// Each `check` function returns one line for each violation.

/** Waits for the queues of the phones and the server to drain. It only reads their state. */
export async function checkQueuesDrain(
  stack: ServerStack,
  phones: SimulatedPhone[],
): Promise<string[]> {
  const deadline = Date.now() + DRAIN_TIMEOUT_MS;
  while (true) {
    const isOverdue = Date.now() > deadline;
    const backlog = (await Promise.all(phones.map((phone) => phone.listBacklog()))).flat();
    if (backlog.length === 0 || isOverdue) {
      backlog.push(...(await queryDatabase(stack.databaseUrl, 'backlog')));
    }
    if (backlog.length === 0 || isOverdue) return backlog.map((line) => `Not drained: ${line}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function checkAccount(phone: SimulatedPhone): Promise<string[]> {
  const contents = await downloadCloudContents(phone.account.api);
  return [
    ...checkHashes(contents),
    ...checkLedger(phone, contents),
    ...checkDuplicates(contents),
    ...(await checkUsage(phone, contents)),
  ].map((violation) => `${phone.email}: ${violation}`);
}

function checkHashes(contents: CloudContent[]): string[] {
  return contents
    .filter(({ sha256, listedSha256 }) => sha256 !== listedSha256)
    .map(({ name }) => `${name} does not download with its hash`);
}

function checkLedger({ email, ledger }: SimulatedPhone, contents: CloudContent[]): string[] {
  const hashes = new Set(
    contents.filter(({ isTrashed }) => !isTrashed).map(({ sha256 }) => sha256),
  );
  return [...ledger.entriesByHash]
    .filter(([sha256, { ownerEmail }]) => ownerEmail === email && !hashes.has(sha256))
    .map(([, { name, claim }]) => `${name} was ${claim} and is not in the cloud`);
}

/** The workload never creates the same content twice. */
function checkDuplicates(contents: CloudContent[]): string[] {
  const lastContentByHash = new Map(contents.map((content) => [content.sha256, content]));
  return contents
    .filter((content) => lastContentByHash.get(content.sha256) !== content)
    .map(({ name, sha256 }) => `${name} is duplicated as ${lastContentByHash.get(sha256)?.name}`);
}

async function checkUsage(phone: SimulatedPhone, contents: CloudContent[]): Promise<string[]> {
  const { usedBytes, reservedBytes } = await unwrapResponse(phone.account.api.GET('/plan'));
  const expectedBytes = contents.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  return [
    ...(usedBytes === expectedBytes ? [] : [`usedBytes=${usedBytes}, expected ${expectedBytes}`]),
    ...(reservedBytes === 0 ? [] : [`reservedBytes=${reservedBytes}, expected 0`]),
  ];
}

/** A run in which the app never made one of the claims would pass without testing it. */
export function checkCoverage(ledger: Ledger): string[] {
  return Object.entries(ledger.countClaims())
    .filter(([, fileCount]) => fileCount === 0)
    .map(([claim]) => `No file was ${claim}; raise --faults`);
}

/** Call once no upload is unfinished. */
export async function checkStagedParts({ storageDirectory }: ServerStack): Promise<string[]> {
  const stagedPaths = await readdir(path.join(storageDirectory, 'staging'), { recursive: true });
  return stagedPaths
    .filter((stagedPath) => path.basename(stagedPath).startsWith('part-'))
    .map((stagedPath) => `staging/${stagedPath} outlived its upload`);
}

/** What an upload wrote before it failed to commit is kept for a day, so this expires it first. */
export async function checkUnreferencedObjects(stack: ServerStack): Promise<string[]> {
  await runDatabaseCommand(stack.databaseUrl, ['fault_injection.expire_pending_objects']);
  const backlog = await checkQueuesDrain(stack, []);
  const objectKeys = new Set(await queryDatabase(stack.databaseUrl, 'object-keys'));
  const entries = await readdir(stack.storageDirectory, { recursive: true, withFileTypes: true });
  const unreferencedPaths = entries
    // A thumbnail is named after its object, with an extension.
    .filter((entry) => entry.isFile() && !objectKeys.has(path.parse(entry.name).name))
    .map((entry) => path.relative(stack.storageDirectory, path.join(entry.parentPath, entry.name)));
  return [...backlog, ...unreferencedPaths.map((filePath) => `${filePath} belongs to no file`)];
}
