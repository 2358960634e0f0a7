import { importDirectory } from "./importer/importDirectory.js";
import { parseOptions, USAGE } from "./importer/parseOptions.js";
import { ContentError } from "./library/ContentError.js";
import { readOwnArticles } from "./library/readArticles.js";

function loadArticles({ contentDirectory, selectedIds = [] }) {
  const problems = [];
  const articles = readOwnArticles(contentDirectory, problems);
  if (problems.length > 0) throw new ContentError(problems);
  const unknownIds = selectedIds.filter((id) => !articles.some((article) => article.id === id));
  if (unknownIds.length > 0) throw new Error(`--only names unknown ids: ${unknownIds.join(", ")}`);
  return articles;
}

async function runImport(options) {
  const counts = await importDirectory({
    ...options,
    articles: loadArticles(options),
    report: (name, message) => console.error(`${name}: ${message}`),
  });
  console.log(
    `Imported into ${options.outputDirectory}: ` +
      `articles ${counts.articleCount}, photographs ${counts.photographCount}.\n` +
      `Still to download: pages ${counts.missingPageCount}, ` +
      `image credits ${counts.missingCreditCount}, images ${counts.missingImageCount}.`,
  );
}

try {
  // npm runs scripts in the package's directory, and puts the user's directory in INIT_CWD.
  const options = parseOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  if (options.showsHelp) console.log(USAGE);
  else await runImport(options);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
