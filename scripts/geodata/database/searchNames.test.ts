import assert from 'node:assert/strict';
import { it } from 'node:test';
import { listSearchNames } from './searchNames';

it('indexes a name with an umlaut under both spellings', () => {
  const names = listSearchNames({ name: 'Mühlbach', aliases: [], secondaryNames: [] });
  assert.deepEqual(
    names.map(({ compact }) => compact),
    ['muhlbach', 'muehlbach'],
  );
});

it('keeps a name primary when a village has the same spelling', () => {
  const names = listSearchNames({ name: 'Forlì', aliases: [], secondaryNames: ['Forli', 'Carpena'] });
  assert.deepEqual(
    names.map(({ compact, isSecondary }) => [compact, isSecondary]),
    [
      ['forli', false],
      ['carpena', true],
    ],
  );
});
