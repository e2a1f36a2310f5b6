import { listMenuSections } from './menuSections';

it.each([true, false])('lists Close the round only with a team (hasTeam: %s)', (hasTeam) => {
  const screens = listMenuSections({ role: 'owner', perms: [], routeIds: [] }, { hasTeam })
    .flatMap(({ entries }) => entries)
    .map(({ screen }) => screen);

  expect(screens.includes('Settlements')).toBe(hasTeam);
});
