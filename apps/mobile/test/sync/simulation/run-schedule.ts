import type { Link } from '@vault/domain';
import { hasErrorCode } from '../../../src/errors/app-error';
import { createLink, createOwner, createPosition, type Owner } from '../../api-owner';
import { isSettled, type HeadlessApp } from '../headless-app';
import { waitUntil } from '../wait-until';
import { ACTIONS } from './actions';
import { createFaultyNetwork, type FaultyNetwork } from './faulty-network';
import { createModel, type Model } from './model';
import type { Schedule, Step } from './schedule';
import { createSimulatedPhone, type SimulatedPhone } from './simulated-phone';

// Gives both phones a common document from the start, so that their edits conflict often.
const INITIAL_STEP: Step = {
  phoneIndex: 0,
  action: 'saveUnlinkedDocument',
  operand: 0,
  syncCount: 0,
};

interface Simulation {
  owner: Owner;
  link: Link;
  model: Model;
  network: FaultyNetwork;
  phones: [SimulatedPhone, SimulatedPhone];
}

export interface Outcome extends Pick<Simulation, 'owner' | 'link' | 'model'> {
  apps: HeadlessApp[];
}

/** Runs `schedule` on a new account, lets both phones settle, and calls `verifyOutcome`. */
export async function runSchedule(
  schedule: Schedule,
  verifyOutcome: (outcome: Outcome) => Promise<void>,
): Promise<void> {
  const simulation = await createSimulation(schedule);
  const { network, phones } = simulation;
  try {
    await settlePhones(phones);
    await runStep(simulation, INITIAL_STEP);
    await settlePhones(phones);

    network.setFaults(schedule.faults);
    for (const step of schedule.steps) await runStep(simulation, step);
    await settlePhones(phones);

    network.setFaults([]);
    await network.deliverDuplicates();
    await verifyOutcome({ ...simulation, apps: await restartPhones(phones) });
  } finally {
    for (const phone of phones) await phone.disposePhone();
  }
}

async function createSimulation({ tier }: Schedule): Promise<Simulation> {
  const owner = await createOwner({ tier });
  const link = await createLink(owner, { positionIds: [(await createPosition(owner)).id] });
  const model = createModel();
  const shared = { owner, link, model, network: createFaultyNetwork(link, model) };
  return {
    ...shared,
    phones: [await createSimulatedPhone(0, shared), await createSimulatedPhone(1, shared)],
  };
}

async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const app = await simulation.phones[step.phoneIndex].getProcess();
  try {
    await ACTIONS[step.action]({ ...simulation, ...step, app });
  } catch (error) {
    // `not_found`: a snapshot removed the document while its replacement was being read.
    if (!app.isTerminated() && !hasErrorCode(error, 'not_found', 'document_limit_reached')) {
      throw error;
    }
  }
  for (let syncIndex = 0; syncIndex < step.syncCount; syncIndex += 1) await attemptSync(app);
}

function attemptSync({ account }: HeadlessApp): Promise<boolean> {
  return account.sync.syncRecords().then(
    () => true,
    () => false,
  );
}

/** Resolves to the phone's ETag if it has nothing left to do after one more sync, else to `null`. */
async function advancePhone(phone: SimulatedPhone): Promise<string | null> {
  const app = await phone.getProcess();
  // Reconnecting starts every loop at once, so that no schedule waits for a backoff timer.
  app.phone.device.setConnected(true);
  if (!(await attemptSync(app)) || !isSettled(app.account)) return null;
  return app.account.store.getState().data.server?.etag ?? null;
}

function settlePhones(phones: Simulation['phones']): Promise<void> {
  return waitUntil(async () => {
    const firstEtag = await advancePhone(phones[0]);
    const secondEtag = await advancePhone(phones[1]);
    return firstEtag !== null && firstEtag === secondEtag;
  });
}

/** The outcome is then what the databases hold, not what a process had in memory. */
async function restartPhones(phones: Simulation['phones']): Promise<HeadlessApp[]> {
  for (const phone of phones) (await phone.getProcess()).terminateProcess();
  await settlePhones(phones);
  return Promise.all(phones.map((phone) => phone.getProcess()));
}
