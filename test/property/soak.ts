// The long run, which is faster outside Jest: npx tsx test/property/soak.ts
import { checkSequences } from './checkSequences';

const runCount = Number(process.env.PROPERTY_RUN_COUNT ?? 10_000);

checkSequences(runCount).then(() => console.log(`Every invariant held for ${runCount} sequences`));
