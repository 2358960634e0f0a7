import { formatEra } from "./formatEra.js";

test.each([
  [-1473, -1458, "c. 1473–1458 BCE"],
  [-664, -610, "664–610 BCE"],
  [-30, 395, "30 BCE – 395 CE"],
  [394, null, "394 CE"],
  [1874, 1939, "1874–1939"],
  [-1274, -1274, "c. 1274 BCE"],
  [-700000, -4000, "c. 700,000–4000 BCE"],
])("the years %s to %s read %s", (startYear, endYear, expected) => {
  expect(formatEra(startYear, endYear)).toBe(expected);
});
