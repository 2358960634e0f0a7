import { fireEvent, screen } from "@testing-library/react-native";
import { database } from "../../../test/pack.js";
import { chooseArticle, isReaderShown } from "../../../test/readerActions.js";
import { press, renderApp } from "../../../test/renderApp.jsx";

test("a deep link to a locked article never queries its body", async () => {
  const query = jest.spyOn(database, "all");

  await renderApp({ path: "/article/khufu?find=pyramid" });

  expect(screen.getByRole("button", { name: "Use a free choice (5 left)" })).toBeOnTheScreen();
  expect(query.mock.calls.filter(([sql]) => sql.includes("article_bodies"))).toEqual([]);
});

test("cancelling the confirm dialog spends no choice", async () => {
  await renderApp({ path: "/article/khufu" });

  await press(/^Use a free choice/);
  await press("Cancel");

  expect(screen.getByRole("button", { name: "Use a free choice (5 left)" })).toBeOnTheScreen();
});

test("a choice that cannot be stored is reported, and the article stays locked", async () => {
  const device = await renderApp();
  device.storage.shouldFail = (operation) => operation === "write";

  await chooseArticle("khufu");

  expect(screen.getByText(/^Your choice couldn't be saved/)).toBeOnTheScreen();
  expect(isReaderShown()).toBe(false);
});

test("a link to a locked article opens its preview", async () => {
  await renderApp();
  await chooseArticle("khufu");

  fireEvent.press(screen.getAllByRole("link", { name: "Sneferu" })[0]);

  expect(screen.getByRole("button", { name: "Use a free choice (4 left)" })).toBeOnTheScreen();
});

test("the credits say that an AI model wrote the article", async () => {
  await renderApp({ path: "/article/khufu" });

  await press("Credits");

  expect(screen.getByText("Written by an AI model")).toBeOnTheScreen();
});
