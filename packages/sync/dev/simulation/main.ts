// Usage: npm run simulate -- <firstSeed> <lastSeed>
import { createApiClient } from '@chalkline/api';
import { startFlaskServer } from '@chalkline/api/dev/flaskServer';
import { runSimulation } from './runSimulation';

const [firstSeed = 1, lastSeed = firstSeed] = process.argv.slice(2).map(Number);
if (!Number.isInteger(firstSeed) || !Number.isInteger(lastSeed) || lastSeed < firstSeed) {
  throw new Error(`Expected a range of integer seeds, received ${firstSeed} to ${lastSeed}`);
}

await using server = await startFlaskServer();
const totals = { passedSeeds: 0, failedSeeds: 0, verifiedScores: 0, conflictCopies: 0 };
const api = createApiClient({ baseUrl: server.url });
for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
  try {
    const report = await runSimulation(api, seed);
    totals.passedSeeds += 1;
    totals.verifiedScores += report.verifiedScoreCount;
    totals.conflictCopies += report.conflictCopyCount;
  } catch (error) {
    totals.failedSeeds += 1;
    console.error(`Seed ${seed}: ${String(error).split('\n')[0]}`);
  }
  if (seed % 50 === 0 || seed === lastSeed) console.log(`Seed ${seed}:`, JSON.stringify(totals));
}
process.exitCode = totals.failedSeeds > 0 ? 1 : 0;
