export const analysis = {
  labels: {
    adult_tick: 'Adult tick',
    nymph: 'Tick nymph',
    engorged_tick: 'Engorged tick',
    not_tick: 'No tick recognised',
    uncertain: 'Uncertain',
  },
};
