import { inspect } from 'node:util';

import { cleanUpLibrary } from './actions/photos';
import type { FaultEnvironment } from './fault-environment';
import { injectFaults } from './faults';
import * as invariants from './invariants';
import { Ledger } from './ledger';
import { SeededRandom } from './seeded-random';
import { createPhones, type SimulatedPhone } from './simulated-phone';
import { preparePhone, Workload } from './workload';

/** How many faults past `faultCount` a run may take to cover every action. */
const MAX_EXTRA_FAULT_COUNT = 50;

export interface ScenarioOptions {
  seed: string;
  faultCount: number;
}

/** One run: the phones work while faults are injected, and then the invariants are checked. */
export class Scenario {
  private readonly ledger = new Ledger();
  private readonly workload = new Workload();
  private readonly phones: SimulatedPhone[];
  private readonly violations: string[] = [];

  constructor(private readonly environment: FaultEnvironment) {
    this.phones = createPhones(environment.proxiedApiUrl, this.ledger);
  }

  /** Returns one line for each violation. */
  async findViolations({ seed, faultCount }: ScenarioOptions): Promise<string[]> {
    const random = new SeededRandom(seed);
    process.on('unhandledRejection', this.recordError);
    try {
      for (const phone of this.phones) await phone.signIn(this.environment.stack.mailbox);
      await Promise.all(this.phones.map((phone) => preparePhone(phone, random.forkGenerator())));
      await this.runUnderFaults(random, faultCount);
      await this.checkInvariants();
    } catch (error) {
      this.recordError(error);
    }
    await Promise.all(this.phones.map((phone) => phone.stopApp()));
    return this.violations;
  }

  private readonly recordError = (error: unknown): void => {
    this.violations.push(`Unhandled error: ${inspect(error)}`);
  };

  private async runUnderFaults(random: SeededRandom, faultCount: number): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    process.once('SIGINT', () => controller.abort());
    const phoneRuns = this.phones.map((phone) =>
      this.workload.runActions(phone, random.forkGenerator(), signal).catch(this.recordError),
    );
    const checkCoverage = () => invariants.checkCoverage(this.workload.actionCounts, this.ledger);
    try {
      let injectedCount = 0;
      for await (const faultName of injectFaults(this.environment, random, signal)) {
        console.log(`Fault ${++injectedCount}/${faultCount}: ${faultName}`);
        const extraCount = checkCoverage().length > 0 ? MAX_EXTRA_FAULT_COUNT : 0;
        if (injectedCount >= faultCount + extraCount) break;
      }
      this.violations.push(...checkCoverage());
    } finally {
      controller.abort();
      await Promise.all(phoneRuns);
    }
    console.log('Actions:', Object.fromEntries(this.workload.actionCounts));
    console.log('Files:', Object.fromEntries(this.ledger.countClaims()));
  }

  private async checkInvariants(): Promise<void> {
    const { environment, phones, violations } = this;
    const { stack } = environment;
    violations.push(...(await invariants.checkQueuesDrain(stack, phones)));
    violations.push(...(await invariants.checkStagedParts(stack)));

    for (const phone of phones) await phone.recordVerifiedAssets();
    await Promise.all(phones.map((phone) => cleanUpLibrary(phone).catch(this.recordError)));
    console.log('Files after the final cleanup:', Object.fromEntries(this.ledger.countClaims()));

    violations.push(...(await invariants.checkUnreferencedObjects(stack)));
    violations.push(...(await invariants.checkDamageReports(stack)));
    violations.push(...(await invariants.checkInternalErrors(environment)));
    const phonesByEmail = new Map(phones.map((phone) => [phone.email, phone]));
    for (const phone of phonesByEmail.values()) {
      violations.push(...(await invariants.checkAccount(phone)));
    }
  }
}
