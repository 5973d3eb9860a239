import { discardMutations, selectVisibleMutations } from '@repositories/failedMutations';
import { signInAs } from '../../../server/dev/apiSession';
import { createAdmin, createClient, createEmployee, createOwner } from '../../../server/test/fixtures';
import { createSyncReplica } from '../../../server/test/syncReplica';
import { startTestServer } from '../../support/testServer';
import { countValues, createMarkers, getMutationMarker, listViolations, startAudit } from './oracle';
import { createRandom } from './random';
import { createSimulatedPhone } from './simulatedPhone';
import { ADMIN_PLANNERS, EMPLOYEE_PLANNERS } from './userActions';

const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2,3').split(',');
const ACTIONS_PER_ROUND = 100;
const ACTION_COUNT = Number(process.env.SIMULATION_ACTION_COUNT ?? ACTIONS_PER_ROUND);
const TIMEOUT_MILLISECONDS = 120_000 + ACTION_COUNT * 1_000;
// Just under the count at which the cache splits an entity into more shards.
const INITIAL_CLIENT_COUNT = 63;

async function startSimulation(seed) {
  const server = await startTestServer();
  const owner = await createOwner(server);
  for (let index = 0; index < INITIAL_CLIENT_COUNT; index += 1) await createClient(owner);
  const sessions = [owner, await createAdmin(owner), await createEmployee(owner)];
  const faults = { isEnabled: false, names: [] };
  const createPhone = (session, index) =>
    createSimulatedPhone(server, session, { random: createRandom(`${seed} ${index}`), faults });
  return {
    faults,
    random: createRandom(seed),
    phones: await Promise.all(sessions.map(createPhone)),
    memberIds: sessions.map((session) => session.member.id),
    listAppliedMarkers: await startAudit(server, owner.company.id),
    actions: [],
    refusedMarkers: [],
  };
}

async function injectPhoneFaults({ random, faults }, phone) {
  if (random.pickBoolean(0.03)) {
    faults.names.push('expiredToken');
    await phone.expireToken();
  }
  if (random.pickBoolean(phone.isOffline() ? 0.2 : 0.08)) await phone.setOffline(!phone.isOffline());
}

async function runStep(simulation) {
  const { random, phones, memberIds, actions } = simulation;
  const phone = random.pickItem(phones);
  await injectPhoneFaults(simulation, phone);
  const workspace = await phone.openWorkspace();
  const planAction = random.pickItem(phone.session.member.role === 'employee' ? EMPLOYEE_PLANNERS : ADMIN_PLANNERS);
  const action = workspace && planAction({ workspace, random, memberIds, ...createMarkers(actions.length) });
  if (!action) return;

  const { run, ...fields } = action;
  actions.push({ ...fields, memberId: workspace.memberId, isConfirmed: await phone.waitForSuccess(run()) });
  if (random.pickBoolean(0.5)) await phone.waitForSuccess(workspace.engine.runSync());
}

async function syncUntilIdle(phone) {
  await phone.setOffline(false);
  // The first attempt may end at an expired token, and the second at a sign-out that was already in progress.
  for (let attemptCount = 0; attemptCount < 3; attemptCount += 1) {
    const workspace = await phone.openWorkspace();
    await workspace.engine.runSync();
    await workspace.uploadEngine.runUploads();
  }
}

/** Records and discards what "Not sent" shows, after which the phone's queues must be empty. */
async function collectRefusals({ refusedMarkers }, phone) {
  const workspace = await phone.openWorkspace();
  const listRefusals = () => selectVisibleMutations(workspace.allMutations.getValue(), 'failed');
  for (let mutations = listRefusals(); mutations.length > 0; mutations = listRefusals()) {
    // The simulation's input is valid, so only a conflict with another phone explains a refusal.
    expect(mutations.filter(({ failure }) => ![403, 404, 409].includes(failure.status))).toEqual([]);
    refusedMarkers.push(...mutations.map(getMutationMarker));
    await discardMutations(workspace, mutations);
    // The photos of a refused work order wait until it is retried or discarded.
    await workspace.uploadEngine.runUploads();
  }
  expect(workspace.allMutations.getValue()).toEqual([]);
}

function getCachedRecords({ cache }) {
  const entries = Object.entries(cache.getValue().recordsByEntity).filter(([, records]) => records.size > 0);
  return Object.fromEntries(entries.map(([entityName, records]) => [entityName, Object.fromEntries(records)]));
}

async function expectCacheToEqualFreshPull(phone) {
  const { fetchPath, email } = phone.session;
  const expectedRecords = await createSyncReplica(await signInAs(fetchPath, email)).pull();
  const workspace = await phone.openWorkspace();
  await workspace.engine.runSync();
  expect(getCachedRecords(workspace)).toEqual(expectedRecords);
}

async function expectConvergence(simulation) {
  const { phones } = simulation;
  for (const phone of phones) await syncUntilIdle(phone);
  for (const phone of phones) await collectRefusals(simulation, phone);
  expect(listViolations({ ...simulation, appliedMarkers: await simulation.listAppliedMarkers() })).toEqual([]);
  for (const phone of phones) await expectCacheToEqualFreshPull(phone);
}

async function runRound(simulation) {
  const { phones, faults, actions } = simulation;
  const finalActionCount = actions.length + ACTIONS_PER_ROUND;
  faults.isEnabled = true;
  while (actions.length < finalActionCount) await runStep(simulation);
  faults.isEnabled = false;

  await expectConvergence(simulation);
  // A restart replaces the state in memory by the stored state, which must converge too.
  for (const phone of phones) phone.killApp();
  await expectConvergence(simulation);
}

async function printCounts(seed, { actions, listAppliedMarkers, refusedMarkers, faults }) {
  // The audit also logs the deletion of a work order's photos, which is no action.
  const actionMarkers = new Set(actions.map((action) => action.marker));
  const appliedMarkers = (await listAppliedMarkers()).filter((marker) => actionMarkers.has(marker));
  const counts = { actions: actions.length, applied: appliedMarkers.length, refused: refusedMarkers.length };
  process.stdout.write(`${JSON.stringify({ seed, ...counts, ...countValues(faults.names) })}\n`);
}

test.each(SEEDS)(
  'each action is applied once or visibly refused, and each cache equals a fresh pull (seed %s)',
  async (seed) => {
    const simulation = await startSimulation(seed);

    while (simulation.actions.length < ACTION_COUNT) await runRound(simulation);

    if (process.env.SIMULATION_ACTION_COUNT) await printCounts(seed, simulation);
  },
  TIMEOUT_MILLISECONDS,
);
