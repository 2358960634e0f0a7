import { screen } from "@testing-library/react-native";
import { database } from "../../../test/pack.js";
import { isReaderShown } from "../../../test/readerActions.js";
import { press, renderApp } from "../../../test/renderApp.jsx";
import { listNeighbours } from "../../data/articles.js";

const neighbours = listNeighbours(database, "hatshepsut");

test("the graph has a node with a lock state for the article and each neighbour", async () => {
  await renderApp({ path: "/graph/hatshepsut" });

  expect(screen.getAllByRole("button", { name: /, locked$/ })).toHaveLength(neighbours.length + 1);
});

test("a node opens its article", async () => {
  await renderApp({ path: "/graph/hatshepsut", account: "owner" });

  await press(/^Senenmut, /);

  expect(isReaderShown()).toBe(true);
});

test("a locked node opens the preview", async () => {
  await renderApp({ path: "/graph/hatshepsut" });

  await press(/^Senenmut, /);

  expect(screen.getByRole("button", { name: /^Use a free choice/ })).toBeOnTheScreen();
});

test("the list starts with the strongest neighbour", async () => {
  await renderApp({ path: "/graph/hatshepsut" });

  await press("Show as a list");

  const [firstRow] = screen.getAllByRole("button", { name: /, locked$/ });
  expect(firstRow).toHaveTextContent(neighbours[0].title, { exact: false });
});

test("an unknown id shows the not-found screen", async () => {
  await renderApp({ path: "/graph/atlantis" });

  expect(screen.getByText("Lost in the sands")).toBeOnTheScreen();
});
