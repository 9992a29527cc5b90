/** A plan for seedCollection with every field, every kind of bib and awkward text. */
export const VARIED_RACES = {
  races: [
    {
      name: "Zürich O'Neill 10% <b>",
      date: "2023-01-01",
      location: "São Paulo",
      finishSeconds: 2890,
      placement: 51,
      fieldSize: 1204,
      bibNumber: "0042",
      notes: 'Two lines,\nwith "quotes", a \\ and a\ttab',
      resultsUrl: "HTTPS://Example.org/r?id=7&x=%20",
      isFavorite: true,
    },
    { name: "東京マラソン", distanceCategory: "MARATHON", finishSeconds: 102_568, runner: "Zoë 🏃", isTraced: true },
    { name: "Run 🎉", distanceCategory: "HALF", courseType: "TRAIL", finishSeconds: 5000, style: "NIGHT" },
    { name: "A third of the way", date: "2004-12-31", distanceMeters: 10_000 / 3, courseType: "CROSS_COUNTRY" },
  ],
}
