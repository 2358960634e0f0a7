import { screen } from "@testing-library/react-native";
import { createDevice } from "../../../test/createDevice.js";
import { database } from "../../../test/pack.js";
import { launchApp, renderApp } from "../../../test/renderApp.jsx";
import { getArticleOfTheDay } from "../library/suggestions.js";

async function launchWithHistory(articleIds) {
  const device = await createDevice();
  const lastOpenedAt = new Date().toISOString();
  device.storage.writeData(
    "seshat.reading",
    articleIds.map((articleId) => ({ articleId, scrollFraction: 0.5, lastOpenedAt })),
  );
  await launchApp(device);
}

test("without history, Home prompts for a first article", async () => {
  await renderApp();

  expect(screen.getByText("Pick your first article")).toBeOnTheScreen();
});

test("an owner sees no unlock banner", async () => {
  await renderApp({ account: "owner" });

  expect(screen.queryByText(/free articles? left/)).toBeNull();
});

test("Home shows the 10 most recent reads", async () => {
  const articleIds = "djer djet den huni khaba unas teti sahure userkaf nebra senedj".split(" ");

  await launchWithHistory(articleIds);

  expect(screen.getByText("Nebra")).toBeOnTheScreen();
  expect(screen.queryByText("Senedj")).toBeNull();
});

test("the continue card skips an article that the pack no longer has", async () => {
  await launchWithHistory(["removed-article", "djer"]);

  expect(screen.getByRole("button", { name: "Continue reading" })).toHaveTextContent(/Djer/);
});

test("the article of the day does not repeat within a year", () => {
  const days = Array.from({ length: 365 }, (_, index) => new Date(2027, 0, 1 + index));

  expect(new Set(days.map((day) => getArticleOfTheDay(database, day).id)).size).toBe(365);
});
