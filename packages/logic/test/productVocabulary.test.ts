import { expect, it } from 'vitest';
import { COMPANIES, createNameKey, FACTIONS, GAME_SYSTEMS, listSpellings } from '../src';

it('gives each spelling to one company, system or faction', () => {
  const keys = [...COMPANIES, ...GAME_SYSTEMS, ...FACTIONS]
    .flatMap(listSpellings)
    .map(createNameKey);
  expect(keys.filter((key, index) => key === '' || keys.indexOf(key) !== index)).toEqual([]);
});

it('lists the company of each system', () => {
  expect(COMPANIES.map(({ name }) => name)).toEqual(
    expect.arrayContaining(GAME_SYSTEMS.map(({ companyName }) => companyName)),
  );
});

it('lists the system of each faction', () => {
  expect(GAME_SYSTEMS.map(({ name }) => name)).toEqual(
    expect.arrayContaining(FACTIONS.map(({ systemName }) => systemName)),
  );
});
