export const LONG_NAME =
  'Rallye Touristique International des Alpes-Maritimes et du Mercantour 2027';
export const LONG_NOTE =
  'Tight left after the chapel, gravel on the inside and a wall on the exit. '
    .repeat(7)
    .slice(0, 500);
