// storageV1.jsonl holds `[key, value]` pairs as released phones store them. Never change a line.
import { readFileSync } from 'node:fs';

const FIXTURE_MEMBER_ID = '9b392a85-f4d6-4696-97f3-7f658b177cff';
const FIXTURE_COMPANY_ID = '8ad716d0-34fe-47d3-8439-3545b19c7ab5';
const FIXTURE_WORK_ORDER_ID = 'c47a9882-33b4-497e-892c-f4b3f4dcd445';

const fixtureText = readFileSync(require.resolve('../sync/storageV1.jsonl'), 'utf8');

/** Stores the fixture's keys under `truckside/<namespace>/`, with the ids of the helper and work order of `createCrew`. */
export function storeV1Values({ keyValueStorage }, namespace, { helper, workOrder }) {
  const pairs = fixtureText
    .replaceAll(FIXTURE_MEMBER_ID, helper.member.id)
    .replaceAll(FIXTURE_COMPANY_ID, helper.company.id)
    .replaceAll(FIXTURE_WORK_ORDER_ID, workOrder.id)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .filter(([key]) => key.startsWith(`truckside/${namespace}/`));
  return keyValueStorage.multiSet(pairs.map(([key, value]) => [key, JSON.stringify(value)]));
}
