type Pairing<Team> = [home: Team, away: Team];

/**
 * The rounds of a round robin, by the circle method: one slot stays fixed while the others rotate.
 * With an odd team count the fixed slot is empty, and its opponent rests that round.
 */
export function generateRoundRobin<Team>(teams: Team[], isDouble: boolean): Pairing<Team>[][] {
  const roundCount = teams.length % 2 === 0 ? teams.length - 1 : teams.length;
  const rounds = Array.from({ length: roundCount }, (_round, roundIndex) => {
    const pairings: Pairing<Team>[] = [];
    for (let offset = 0; offset < roundCount / 2; offset += 1) {
      const first = teams[(roundIndex + offset) % roundCount];
      const second =
        teams[offset === 0 ? roundCount : (roundIndex - offset + roundCount) % roundCount];
      if (first === undefined || second === undefined) continue;
      // This parity makes each team alternate between home and away.
      const isFirstAtHome = (offset === 0 ? roundIndex : offset) % 2 === 0;
      pairings.push(isFirstAtHome ? [first, second] : [second, first]);
    }
    return pairings;
  });
  if (!isDouble) return rounds;
  const returnRounds = rounds.map((pairings) =>
    pairings.map(([home, away]): Pairing<Team> => [away, home]),
  );
  return [...rounds, ...returnRounds];
}
