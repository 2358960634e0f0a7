/** Concatenates two lists and keeps the first item of each value of `property`. */
export function mergeUnique(firstItems, secondItems, property) {
  const seenValues = new Set();
  return [...firstItems, ...secondItems].filter((item) => {
    const isNew = !seenValues.has(item[property]);
    seenValues.add(item[property]);
    return isNew;
  });
}
