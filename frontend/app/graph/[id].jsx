import RequireArticle from "../../src/components/RequireArticle.jsx";
import GraphScreen from "../../src/features/graph/GraphScreen.jsx";

export default function GraphRoute() {
  return <RequireArticle screen={GraphScreen} />;
}
