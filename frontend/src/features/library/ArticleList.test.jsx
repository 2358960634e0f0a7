import { screen } from "@testing-library/react-native";
import { database } from "../../../test/pack.js";
import { press, renderApp } from "../../../test/renderApp.jsx";
import { listArticles } from "../../data/articles.js";

const listTitles = (options) =>
  listArticles(database, { limit: 2000, ...options }).map(({ title }) => title);

test("a category is listed by date under period headings", async () => {
  await renderApp({ path: "/category/pharaohs" });

  expect(screen.getByRole("heading", { name: "Early Dynastic Period" })).toBeOnTheScreen();
});

test("A to Z lists under letters", async () => {
  await renderApp({ path: "/category/pharaohs" });

  await press("A to Z", "radio");

  expect(screen.getByRole("heading", { name: "A" })).toBeOnTheScreen();
});

test("the Unlocked filter keeps only unlocked articles", async () => {
  await renderApp({ account: "legacy", path: "/category/pharaohs" });

  await press("Unlocked", "checkbox");

  expect(screen.getByRole("button", { name: /^Khufu, .*, unlocked$/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /, locked$/ })).toBeNull();
});

test("the Unlocked filter explains an empty result", async () => {
  await renderApp({ path: "/category/pharaohs" });

  await press("Unlocked", "checkbox");

  expect(screen.getByText("Nothing unlocked here yet")).toBeOnTheScreen();
});

test("regnal numbers sort by value", () => {
  const titles = listTitles({ categoryId: "pharaohs", order: "title" });

  expect(titles.indexOf("Ramesses V")).toBeLessThan(titles.indexOf("Ramesses IX"));
});

test("the list reaches all 1,429 articles", () => {
  expect(new Set(listTitles({ order: "date" })).size).toBe(1429);
});

test("no cover serves more than 15 articles", () => {
  const [{ articleCount }] = database.all(
    "SELECT count(*) AS articleCount FROM articles GROUP BY coverFileName ORDER BY 1 DESC",
    [],
  );

  expect(articleCount).toBeLessThanOrEqual(15);
});
