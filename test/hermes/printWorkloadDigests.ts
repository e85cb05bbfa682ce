import 'intl-pluralrules';
import { createHash } from 'node:crypto';
import { benchCases as analysisCases } from '../../bench/cases/analysis';
import { benchCases as bankCases } from '../../bench/cases/bank';
import { benchCases as examCases } from '../../bench/cases/exams';
import { benchCases as readerCases } from '../../bench/cases/reader';
import { benchCases as rosterCases } from '../../bench/cases/roster';
import { encryptionWorkload } from './encryptionWorkload';

const WORKLOAD_NAME_PATTERN = /^(Generate|Typeset four|Read a|Import|Score and analyse|Encrypt)/;

const workloads = [
  analysisCases,
  bankCases,
  examCases,
  readerCases,
  rosterCases,
  encryptionWorkload,
]
  .flat()
  .filter(({ name }) => WORKLOAD_NAME_PATTERN.test(name));

/** Runs each pure workload once, and prints a JSON object of each one's output hash by name. */
async function printWorkloadDigests(): Promise<void> {
  const digestsByName: Record<string, string> = {};
  for (const { name, prepareRun } of workloads) {
    const output = await (await prepareRun(1)).run();
    if (output === undefined) throw new Error(`Workload "${name}" returned no output to compare`);
    const content = output instanceof Uint8Array ? output : JSON.stringify(output);
    digestsByName[name] = createHash('sha256').update(content).digest('hex');
  }
  console.log(JSON.stringify(digestsByName));
}

void printWorkloadDigests();
