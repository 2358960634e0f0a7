import RequireArticle from "../../src/components/RequireArticle.jsx";
import AskScreen from "../../src/features/chat/AskScreen.jsx";

export default function AskRoute() {
  return <RequireArticle screen={AskScreen} />;
}
