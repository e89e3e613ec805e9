import { runCommand } from './commandLine';
import { buildMunicipalities } from './municipalities/buildMunicipalities';
import { findSiteFault } from './reference/findSiteFault';
import { measureMunicipalities } from './reference/measureMunicipalities';
import { readReferences } from './reference/readReferences';
import { readListedSites } from './sites/buildSites';

await runCommand(([referenceDirectory]) => {
  if (!referenceDirectory) throw new Error('Usage: npm run check:data -- REFERENCE_DIRECTORY');
  const references = readReferences(referenceDirectory);
  console.log(measureMunicipalities(buildMunicipalities(), references).join('\n'));

  const sites = readListedSites();
  const faults = sites.flatMap((site) => {
    const fault = findSiteFault(site, references);
    return fault ? [`${site.id}: ${fault}`] : [];
  });
  console.log(`sites.csv: ${sites.length - faults.length} of ${sites.length} sites confirmed`);
  if (faults.length > 0) throw new Error(faults.join('\n'));
});
