// A scale is an array of eras without gaps: { id, period, startYear, endYear, x, width }. Time is
// linear inside an era. `period` is null before the first period and between two periods.

/** The padding before the first era and after the last, which leaves room for its last event. */
export const SCALE_PADDING = { start: 20, end: 240 };

// Every dynasty shares one scale. Sparse prehistory is compressed, and the crowded present is spread.
const POINTS_PER_YEAR = 4;
const POINTS_PER_YEAR_BY_PERIOD_ID = { "predynastic-period": 1, egyptology: 10 };
const GAP_POINTS_PER_YEAR = 0.5;
const PREHISTORY_WIDTH = 400;
const TICK_SPACING = 100;

function createEra(id, period, startYear, endYear, pointsPerYear) {
  return { id, period, startYear, endYear, width: (endYear - startYear) * pointsPerYear };
}

/** `periods` are in date order. The scale also covers `firstYear`, the year of the earliest event. */
export function createTimeScale(periods, firstYear) {
  const eras = [];
  const { startYear: firstPeriodYear } = periods[0];
  if (firstYear < firstPeriodYear) {
    const pointsPerYear = PREHISTORY_WIDTH / (firstPeriodYear - firstYear);
    eras.push(createEra("prehistory", null, firstYear, firstPeriodYear, pointsPerYear));
  }
  for (const period of periods) {
    const { id, startYear, endYear } = period;
    const previousYear = eras.at(-1)?.endYear ?? startYear;
    if (previousYear < startYear) {
      eras.push(createEra("afterAntiquity", null, previousYear, startYear, GAP_POINTS_PER_YEAR));
    }
    const pointsPerYear = POINTS_PER_YEAR_BY_PERIOD_ID[id] ?? POINTS_PER_YEAR;
    eras.push(createEra(id, period, startYear, endYear, pointsPerYear));
  }

  let nextX = SCALE_PADDING.start;
  return eras.map((era) => {
    const x = nextX;
    nextX += era.width;
    return { ...era, x };
  });
}

/** A boundary year belongs to the era that it opens. */
export function findEraByYear(scale, year) {
  return scale.find(({ endYear }) => year < endYear) ?? scale.at(-1);
}

export function findEraByX(scale, x) {
  return scale.find((era) => x < era.x + era.width) ?? scale.at(-1);
}

export function convertYearToX(scale, year) {
  const { x, width, startYear, endYear } = findEraByYear(scale, year);
  return x + ((year - startYear) / (endYear - startYear)) * width;
}

/** Round years about TICK_SPACING apart. Prehistory has only its first year. There is no year 0. */
export function listTicks(scale) {
  const years = scale.flatMap(({ id, startYear, endYear, width }) => {
    if (id === "prehistory") return [startYear];
    const step = Math.round((TICK_SPACING * (endYear - startYear)) / width);
    const firstYear = Math.ceil(startYear / step) * step;
    const tickCount = Math.ceil((endYear - firstYear) / step);
    return Array.from({ length: tickCount }, (_, index) => firstYear + index * step || 1);
  });
  return years
    .map((year) => ({ year, x: convertYearToX(scale, year), width: TICK_SPACING }))
    .filter(({ x }, index, ticks) => index === 0 || x - ticks[index - 1].x >= TICK_SPACING * 0.8);
}
