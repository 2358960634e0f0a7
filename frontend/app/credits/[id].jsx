import RequireArticle from "../../src/components/RequireArticle.jsx";
import CreditsScreen from "../../src/features/credits/CreditsScreen.jsx";

export default function CreditsRoute() {
  return <RequireArticle screen={CreditsScreen} />;
}
