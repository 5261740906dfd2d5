import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { type CloudContent, type CloudLocation, downloadCloudContents } from './cloud-contents';
import { type FaultEnvironment, queryDatabase } from './fault-environment';
import type { Claim, Ledger } from './ledger';
import type { SimulatedPhone } from './simulated-phone';
import { unwrapResponse } from '../../src/api/client';
import { runDatabaseCommand } from '../stack/database';
import type { ServerStack } from '../stack/server-stack';

/** Several times the app's longest retry delay, which is 60 s. */
const DRAIN_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 2_000;

const EXPECTED_LOCATIONS: Record<Claim, CloudLocation | undefined> = {
  'verified by backup': 'Files',
  'removed from the phone': 'Files',
  'uploaded manually': 'Files',
  locked: 'the private area',
  purged: undefined,
};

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
  const contents = await downloadCloudContents(phone);
  return [
    ...checkHashes(contents),
    ...checkLedger(phone, contents),
    ...checkDuplicates(contents),
    ...(await checkUsage(phone, contents)),
    ...(await checkConversions(phone)),
  ].map((violation) => `${phone.email}: ${violation}`);
}

function checkHashes(contents: CloudContent[]): string[] {
  return contents
    .filter(({ sha256, listedSha256 }) => sha256 !== listedSha256)
    .map(({ name }) => `${name} does not download with its hash`);
}

function checkLedger({ email, ledger }: SimulatedPhone, contents: CloudContent[]): string[] {
  const locationsByHash = new Map(contents.map(({ sha256, location }) => [sha256, location]));
  return [...ledger.entriesByHash].flatMap(([sha256, { claim, name, ownerEmail }]) => {
    const location = locationsByHash.get(sha256);
    if (ownerEmail !== email || location === EXPECTED_LOCATIONS[claim]) return [];
    return `${name} was ${claim} and is ${location ? `in ${location}` : 'not in the cloud'}`;
  });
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

async function checkConversions(phone: SimulatedPhone): Promise<string[]> {
  const { items: jobs } = await unwrapResponse(phone.account.api.GET('/convert'));
  return jobs
    .filter(({ resultId }) => resultId === null)
    .map(({ id, state, failure }) => `conversion ${id} has no result (${failure ?? state})`);
}

/** Call before the faults end. A run that lacks an action would pass without testing it. */
export function checkCoverage(actionCounts: Map<string, number>, ledger: Ledger): string[] {
  const missingNames = [...actionCounts.keys()].filter((name) => actionCounts.get(name) === 0);
  if (!ledger.countClaims().has('removed from the phone'))
    missingNames.push('removal from a phone');
  return missingNames.map((name) => `No ${name} completed under faults`);
}

/** Backup repairs a lost object whose photo is still on the phone, which hides it from downloads. */
export async function checkDamageReports({ mailbox }: ServerStack): Promise<string[]> {
  return (await mailbox.listMessages())
    .filter(({ subject }) => subject.includes('damaged'))
    .map(({ recipient, text }) => `${recipient}: ${text.split('\n')[0]}`);
}

export async function checkInternalErrors({ countResponses }: FaultEnvironment): Promise<string[]> {
  const errorCount = await countResponses(500);
  return errorCount === 0 ? [] : [`${errorCount} responses had status 500`];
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
