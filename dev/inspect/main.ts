import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The shape of each module in ./verbs, whose file name is the verb. */
interface VerbModule {
  runVerb(args: string[]): Promise<void>;
}

async function runInspect([verb, ...args]: string[]): Promise<void> {
  const verbs = readdirSync('dev/inspect/verbs').map(fileName => path.parse(fileName).name);
  if (!verbs.includes(verb)) {
    console.error(`Usage: npm run inspect -- ${verbs.join('|')} ARGUMENT...`);
    process.exit(2);
  }
  const verbModule: VerbModule = await import(`./verbs/${verb}.ts`);
  await verbModule.runVerb(args);
}

void runInspect(process.argv.slice(2));
