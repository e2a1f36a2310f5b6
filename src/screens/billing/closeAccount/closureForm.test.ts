import { DEFAULT_CLOSURE_VALUES, settleContainers } from './closureForm';

const heldCounts = { bottleCount: -1, canCount: 9, crateCount: 0 };

it.each([
  [
    'returns the containers that are not lost',
    { count: 1, chargePaise: 15_000 },
    { returned: 8, lost: 1, chargePaise: 15_000 },
  ],
  [
    'treats an empty charge as zero',
    { count: 1, chargePaise: null },
    { returned: 8, lost: 1, chargePaise: 0 },
  ],
  [
    'drops the charge when nothing is lost',
    { count: 0, chargePaise: 15_000 },
    { returned: 9, lost: 0, chargePaise: 0 },
  ],
  [
    'limits the loss to the held count',
    { count: 12, chargePaise: null },
    { returned: 0, lost: 9, chargePaise: 0 },
  ],
])('settleContainers %s', (_description, canLoss, expectedSettlement) => {
  const losses = { ...DEFAULT_CLOSURE_VALUES.losses, can: canLoss };

  expect(settleContainers(heldCounts, losses)).toEqual([{ type: 'can', ...expectedSettlement }]);
});
